export const create = {
  invitation: 'Your story, in your voice',
  invitationMessage: 'Make your first episode in five minutes. All you need is something to say.',
  start: 'Start a podcast',
  steps: {
    record: { title: 'Record', detail: 'Speak in short takes, or bring your own files.' },
    arrange: { title: 'Add music and sounds', detail: 'They’re built in, and free to use.' },
    share: { title: 'Share it', detail: 'Your show gets an address for any podcast app.' },
  },
  yourPodcasts: 'Your podcasts',
};
