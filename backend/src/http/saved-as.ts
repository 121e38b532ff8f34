import contentDisposition from 'content-disposition';

/** The Content-Disposition of a download. Characters that some file system refuses are left out. */
export function savedAs(title: string, extension: string): string {
  const fileName = (title.replace(/[\\/:*?"<>|\s]+/g, ' ').trim() || 'audio') + extension;
  return contentDisposition(fileName, { fallback: fileName.replace(/[^ -~]/g, '_') });
}
