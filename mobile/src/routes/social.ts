export type SocialRoutes = {
  Post: { postId: string; commenting?: boolean };
  Profile: { handle: string };
  Search: undefined;
  CreatePost: undefined;
  Conversation: { conversationId: string };
  Settings: undefined;
  EditProfile: undefined;
  Blocked: undefined;
  ModerationQueue: undefined;
  ReportDetail: { reportId: string };
};
