export type WorkErrorCode =
  | 'audioUnreadable'
  | 'takeTooLong'
  | 'lineNotRecordable'
  | 'speakerUnknown'
  | 'textNotPronounceable'
  | 'linesUnrecorded'
  | 'workAlreadyFinished'
  | 'idConflict';
