interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

/** The modules of a bundle that come from `dev/` or `test/`, read from its source map. */
export const devSourcesIn = ({ sources = [], sections = [] }: SourceMap): string[] => [
  ...sources.filter((source) => /^[./]*(dev|test)\//.test(source)),
  ...sections.flatMap(({ map }) => devSourcesIn(map)),
];
