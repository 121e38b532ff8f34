export interface Platform {
  id: string;
  name: string;
  /** Where a creator hands in a feed. `{feed}` stands for its address. With none, it takes shows only from partners. */
  form?: string;
  /** It proves ownership by mailing the address in the feed. */
  mailsOwner?: boolean;
  /** Matches the start of a show's page there, written without its scheme or "www.". */
  listing?: RegExp;
}

export const APPLE = 'apple';
export const PODCAST_INDEX = 'podcast-index';

/** In the order in which the checklist goes through them. */
export const PLATFORMS: readonly Platform[] = [
  {
    id: 'spotify',
    name: 'Spotify',
    form: 'https://creators.spotify.com/',
    mailsOwner: true,
    listing: /^(open\.spotify\.com|spotify\.link|spoti\.fi)\/./,
  },
  {
    id: APPLE,
    name: 'Apple Podcasts',
    form: 'https://podcastsconnect.apple.com/my-podcasts/new-feed?submitfeed={feed}',
    listing: /^((podcasts|itunes)\.apple\.com|apple\.co)\/./,
  },
  {
    id: 'youtube-music',
    name: 'YouTube Music',
    form: 'https://studio.youtube.com/',
    mailsOwner: true,
    listing: /^(music\.youtube\.com\/.|(m\.)?youtube\.com\/playlist)/,
  },
  {
    id: 'amazon',
    name: 'Amazon Music and Alexa',
    form: 'https://podcasters.amazon.com/submit-rss',
    mailsOwner: true,
    listing: /^music\.amazon\.(com|(com?\.)?[a-z]{2})\/./,
  },
  { id: 'jiosaavn', name: 'JioSaavn', form: 'https://yourcast.jiosaavn.com/', listing: /^(jio)?saavn\.com\/./ },
  { id: 'gaana', name: 'Gaana', form: 'https://podcasts.gaana.com/', listing: /^gaana\.com\/./ },
  {
    id: 'pocket-casts',
    name: 'Pocket Casts',
    form: 'https://pocketcasts.com/submit/',
    listing: /^(pca\.st\/.|(play\.)?pocketcasts\.com\/podcast)/,
  },
  {
    id: PODCAST_INDEX,
    name: 'Podcast Index',
    form: 'https://podcastindex.org/add',
    listing: /^podcastindex\.org\/podcast\//,
  },
  {
    id: 'iheart',
    name: 'iHeart',
    form: 'https://podcasters.iheart.com/add-podcast/',
    mailsOwner: true,
    listing: /^(iheart\.com|ihr\.fm)\/./,
  },
  {
    id: 'deezer',
    name: 'Deezer',
    form: 'https://podcasters.deezer.com/submission',
    mailsOwner: true,
    listing: /^(link\.)?deezer\.com\/./,
  },
  { id: 'tunein', name: 'TuneIn', form: 'https://broadcasters.tunein.com/', listing: /^(tunein\.com|tun\.in)\/./ },
  { id: 'samsung', name: 'Samsung' },
];

export const siteOf = (url: string) => new URL(url).host.replace(/^www\./, '');

/** The platform on which this is a show's page. A creator's dashboard there is no listing. */
export function platformOfListing(url: string): Platform | undefined {
  const address = siteOf(url) + new URL(url).pathname;
  return PLATFORMS.find(({ listing }) => listing?.test(address));
}
