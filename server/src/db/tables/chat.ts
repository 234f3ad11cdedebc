export interface MessagesTable {
  id: string;
  conversationId: string;
  seq: number;
  senderId: string;
  text: string;
  createdAt: number;
}

export interface ChatTables {
  conversations: {
    id: string;
    /** Both members' ids in order, so that a pair has one conversation. Null once one is purged. */
    pairKey: string | null;
    lastSeq: number;
  };
  /** One member's side of a conversation. */
  conversationMembers: {
    userId: string;
    conversationId: string;
    otherId: string;
    readSeq: number;
    /** Orders the member's list. Null keeps an empty conversation from the one who did not start it. */
    listedAt: number | null;
  };
  messages: MessagesTable;
}
