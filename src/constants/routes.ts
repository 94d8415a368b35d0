export type LibraryTab = 'captures' | 'kits';

/** Parameters of every route of the one navigator. The first five have a tab button. */
export type RouteParams = {
  Canvas: undefined;
  Lab: undefined;
  Moments: undefined;
  Sequencer: undefined;
  Library: { tab?: LibraryTab } | undefined;
  FrameKits: undefined;
  KitDetail: { kitId: string };
  Ambient: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation` by interface merging
    interface RootParamList extends RouteParams {}
  }
}
