export const compoundWords = `
  select graphile_worker.add_job('reindexSearch', priority => 20) where exists (select from podcasts);
`;
