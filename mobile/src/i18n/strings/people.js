export const people = {
  profile: ['Profile', '个人主页'],
  circles: { following: ['Following', '关注'], followers: ['Followers', '粉丝'], blocked: ['Blocked', '已拉黑'] },
  nobody: ['Nobody here yet', '这里还没有人'],
  emptyCircle: {
    following: ['Tap a name on any post or review to follow that person.', '点击帖子或点评上的昵称，就可以关注对方。'],
    followers: ['Post or review something, and people will find you.', '多发帖、写点评，酒友就会找到你。'],
    blocked: ['You can block someone from their profile.', '可以在对方主页拉黑。'],
  },
  follow: ['Follow', '关注'],
  unfollow: ['Unfollow', '取消关注'],
  block: ['Block', '拉黑'],
  unblock: ['Unblock', '取消拉黑'],
  blockTitle: ['Block {{nickname}}?', '拉黑{{nickname}}？'],
  blockBody: [
    "Neither of you can message the other, and you won't see their posts or comments.",
    '双方无法互发私信，你也不会再看到对方的帖子和评论。',
  ],
  findContacts: ['Find contacts', '通讯录好友'],
  readContacts: ['Check my contacts', '匹配通讯录'],
  contacts: {
    before: ['Who do you know here?', '看看谁也在寻麦'],
    denied: ["Hopward can't read your contacts", '寻麦没有通讯录权限'],
    done: ['None of your contacts is here yet', '通讯录里还没有人加入'],
  },
  contactsBody: {
    before: [
      'Numbers are hashed on this phone. Names are never read, and nothing is kept after matching.',
      '号码会先在本机做哈希处理。我们不读取姓名，匹配后也不做保存。',
    ],
    denied: ['Allow it in Settings, then try again.', '请在设置中开启后重试。'],
    done: ['Only people who signed in with a phone number can be found.', '只有用手机号登录的人才能被找到。'],
  },
};
