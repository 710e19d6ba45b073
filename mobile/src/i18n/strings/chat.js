export const chat = {
  title: ['Chats', '私信'],
  open_zero: ['Chats', '私信'],
  open_one: ['Chats, 1 unread'],
  open_other: ['Chats, {{count}} unread', '私信，{{count}} 条未读'],
  none: ['No chats yet', '还没有私信'],
  noneBody: ["Open someone's profile and tap Message.", '打开对方主页，点“发私信”。'],
  message: ['Message', '发私信'],
  sayHello: ['Say hello', '打个招呼吧'],
  photo: ['Photo', '[图片]'],
  sendPhoto: ['Send a photo', '发送图片'],
  sending: ['Sending…', '发送中…'],
  notSent: ['Not sent: {{failure}}', '未发送：{{failure}}'],
};
