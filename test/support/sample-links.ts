function buildSampleLink(name: string, listingId: number) {
  return `https://www.autoscout24.de/angebote/sample-${name}-00000000-0000-0000-0000-00000000000${listingId}`;
}

/** Links that the portals stand-in serves. The median of their comparable offers is €10,000. */
export const SAMPLE_LINKS = {
  expensive: buildSampleLink('expensive', 1),
  fair: buildSampleLink('fair', 2),
  suspicious: buildSampleLink('suspicious', 4),
  ended: buildSampleLink('ended', 5),
  popular: buildSampleLink('popular', 6),
  swiss: 'https://www.autolina.ch/auto/vw-golf/123456',
};

export const MOBILE_DE_LINK = 'https://suchen.mobile.de/fahrzeuge/details.html?id=123456789';
