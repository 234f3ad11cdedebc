export type SocialRoutes = {
  Settings: undefined;
  EditProfile: undefined;
};
