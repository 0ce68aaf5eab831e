export interface AssistantTables {
  assistantTurns: {
    id: string;
    userId: string;
    congressId: string;
    role: 'user' | 'assistant';
    text: string;
    /** JSON: the ids of the cited sessions and talks. */
    sessionRefs: string;
    createdAt: number;
  };
}
