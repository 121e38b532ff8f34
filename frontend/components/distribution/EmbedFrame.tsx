import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WebView } from 'react-native-webview';
import { Notice } from '@/components/ui/Notice';
import { openLink } from '@/utils/links';

const clear = { backgroundColor: 'transparent' };

/** The embedded player itself, filling its parent. Its links open in the browser. */
export function EmbedFrame({ url, title }: { url: string; title: string }) {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);
  if (failed) {
    const retry = { label: t('common.retry'), onPress: () => setFailed(false) };
    return <Notice message={t('distribution.embed.unreachable')} action={retry} />;
  }
  return (
    <WebView
      aria-label={title}
      source={{ uri: url }}
      style={clear}
      allowsInlineMediaPlayback
      nestedScrollEnabled
      bounces={false}
      onError={() => setFailed(true)}
      onOpenWindow={({ nativeEvent }) => openLink(nativeEvent.targetUrl)}
    />
  );
}
