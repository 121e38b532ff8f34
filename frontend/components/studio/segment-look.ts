import type { Segment, SegmentKind } from '@mynah/core/arrangement/segment';
import { formatClock } from '@mynah/core/clock';
import { laneOf, type Lane } from '@mynah/core/mix/cue';
import type { LucideIcon } from 'lucide-react-native';
import FileHeadphone from 'lucide-react-native/icons/file-headphone';
import Mic from 'lucide-react-native/icons/mic';
import Music from 'lucide-react-native/icons/music';
import Zap from 'lucide-react-native/icons/zap';
import { i18n } from '@/locales';
import type { ColorName } from '@/theme';

export const LANE_COLORS: Record<Lane, ColorName> = { voice: 'accent', music: 'music', effects: 'effects' };

const KIND_ICONS: Record<SegmentKind, LucideIcon> = { recording: Mic, upload: FileHeadphone, music: Music, sfx: Zap };

export const colorOf = (segment: Segment) => LANE_COLORS[laneOf(segment)];

export const iconOf = (segment: Segment) => KIND_ICONS[segment.kind];

export const titleOf = (segment: Segment) => segment.name || segment.label || i18n.t(`studio.kinds.${segment.kind}`);

/** To the nearest second, and never 0:00 for something that can be heard. */
export const formatLength = (ms: number) => formatClock(ms > 0 ? Math.max(ms + 500, 1000) : 0);

export const formatExact = (ms: number) => formatClock(ms, { tenths: true });
