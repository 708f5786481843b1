import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type PaywallReason = 'draft' | 'suggestion' | 'chat' | 'plan' | 'upgrade';

export type ReportTargetType = 'board' | 'comment' | 'suggestion' | 'answer';

type BoardParams = { boardId: string };
type CardParams = BoardParams & { cardId: string };

export type RootStackParamList = {
  SignIn: { token?: string } | undefined;
  DisplayName: undefined;
  Boards: undefined;
  DraftInterview: undefined;
  Import: undefined;
  Join: { token?: string } | undefined;
  Settings: undefined;
  Perspectives: undefined;
  Paywall: { reason: PaywallReason };
  /** Return to it with `popTo`; the screen acts on an optional parameter once and clears it. */
  Board: BoardParams & {
    focusCardId?: string;
    revealCardIds?: string[];
    openCardId?: string;
    focusSuggestionId?: string;
    connectFromCardId?: string;
    isNewDraft?: boolean;
  };
  AskBoard: BoardParams;
  DecisionLog: BoardParams & { cardId?: string };
  PlanDraft: BoardParams;
  PerspectiveCoverage: BoardParams;
  Categories: BoardParams;
  Share: BoardParams;
  Outline: BoardParams;
  Search: BoardParams;
  Photo: CardParams;
  IdeaCard: CardParams & { isNew?: boolean };
  /** With `perspectiveId`, that perspective is asked at once. */
  PerspectivePicker: CardParams & { perspectiveId?: string };
  Suggestion: BoardParams & { suggestionId: string };
  RecentChanges: BoardParams;
  KeepVersion: { recoveryId: string };
  RestoreCards: BoardParams & { cardIds: string[]; title: string };
  Export: BoardParams;
  Report: BoardParams & { targetType: ReportTargetType; targetId: string };
};

type RouteName = keyof RootStackParamList;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootStackParamList, Name>;

export type AppNavigation = NativeStackNavigationProp<RootStackParamList>;
