export interface PeopleTables {
  follows: { followerId: string; followeeId: string; createdAt: number };
  blocks: { blockerId: string; blockedId: string; createdAt: number };
}
