export { NowPlayingScreen as default } from '@/components/player/NowPlayingScreen';
