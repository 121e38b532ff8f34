import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Column, Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useEpisodeDetails } from '@/hooks/useCatalog';
import { HeardLines, type Heard } from './HeardLines';
import { LineList } from './LineList';

const LINES_OF_CONTEXT = 3;

const skeleton = (
  <Column>
    <SkeletonRows count={8} picture={28} />
  </Column>
);

/** Opens at the line that is playing. */
function AllLines({ lines, reached, renderLine }: Heard) {
  const { t } = useTranslation();
  const [from, setFrom] = useState(Math.max(reached - LINES_OF_CONTEXT, 0));
  const toStart = <Button variant="plain" label={t('transcript.fromStart')} onPress={() => setFrom(0)} />;
  return <LineList lines={lines} from={from} header={from > 0 ? toStart : undefined} renderLine={renderLine} />;
}

export function TranscriptScreen({ episodeId }: { episodeId: string }) {
  const { t } = useTranslation();
  const query = useEpisodeDetails(episodeId);
  return (
    <Screen title={t('transcript.title')} subtitle={query.data?.title} back={`/episode/${episodeId}`} scroll={false}>
      <QueryView query={query} skeleton={skeleton}>
        {(episode) => (
          <HeardLines episode={episode} skeleton={skeleton}>
            {(heard) => <AllLines {...heard} />}
          </HeardLines>
        )}
      </QueryView>
    </Screen>
  );
}
