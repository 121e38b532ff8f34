const fill = { width: '100%', height: '100%', border: 0 };

export function EmbedFrame({ url, title }: { url: string; title: string }) {
  return <iframe src={url} title={title} style={fill} />;
}
