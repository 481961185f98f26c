export interface LegalSection {
  heading: string;
  body: string;
}

/** Plain text that the app shows and the server serves as a web page. */
export interface LegalDocument {
  title: string;
  introduction: string;
  sections: LegalSection[];
}
