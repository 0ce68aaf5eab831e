export interface PasskeyTables {}
