import type { EpisodeDetails } from '@mynah/core/api/catalog';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Composer } from '@/components/social/Composer';
import { UnsentNote } from '@/components/social/UnsentNote';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useComments } from '@/hooks/useComments';
import { useUser } from '@/stores/session';
import { space } from '@/theme';
import { errorMessage } from '@/utils/errors';
import { CommentRow } from './CommentRow';

export function Comments({ episode }: { episode: EpisodeDetails }) {
  const { t } = useTranslation();
  const displayName = useUser()?.displayName ?? '';
  const { query, comments, unsent, count } = useComments(episode);
  return (
    <View style={styles.section}>
      <SectionLabel title={count > 0 ? t('comments.count', { count }) : t('comments.title')} />
      <Composer kind="comment" parentId={episode.id} />
      <View>
        {unsent.map((post) => (
          <CommentRow key={post.id} episode={episode} comment={{ ...post, userId: post.authorId, displayName }}>
            <UnsentNote post={post} />
          </CommentRow>
        ))}
        <QueryView query={query} skeleton={<SkeletonRows count={2} picture={36} />}>
          {() =>
            count === 0 ? (
              <EmptyState icon={MessageCircle} title={t('comments.none')} message={t('comments.noneMessage')} />
            ) : (
              comments.map((comment) => <CommentRow key={comment.id} episode={episode} comment={comment} />)
            )
          }
        </QueryView>
      </View>
      {query.isFetchNextPageError && <Notice message={errorMessage(query.error)} />}
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('comments.older')}
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
