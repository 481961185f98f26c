const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** Maps the spellings of one mailbox to one string: letter case, a `+tag` and Gmail's dots make no new mailbox. */
export function normalizeMailbox(email: string): string {
  const [localPart, domain] = email.normalize('NFKC').toLowerCase().split('@');
  const [name] = localPart.split('+');
  return GMAIL_DOMAINS.includes(domain)
    ? `${name.replaceAll('.', '')}@gmail.com`
    : `${name}@${domain}`;
}
