/* Turns logo.svg into an alpha mask: white is opaque and black is transparent. */
.wool,
.skin {
  fill: white !important;
}
.strand,
.leg {
  stroke: white !important;
}
.groove,
.feature,
.outline {
  stroke: black !important;
}
