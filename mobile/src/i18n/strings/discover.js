export const discover = {
  kinds: { daily_pick: ['Daily pick', '每日推荐'], news: ['News', '资讯'], knowledge: ['Knowledge', '啤酒知识'] },
  article: ['Article', '文章'],
  seeAll: ['See all', '查看全部'],
  nothingYet: ['Nothing to read yet', '还没有文章'],
  nothingYetBody: ['Meanwhile, search for a beer or scan one.', '先去搜索或扫一款酒吧。'],
  dailyCheckIn: ['Daily check-in', '每日签到'],
  checkInBody: ['5 to 10 points a day', '每天可得 5 到 10 积分'],
  streak: ['{{days}}-day streak', '连签 {{days}} 天'],
  checkIn: ['Check in', '签到'],
  checkedIn: ['Checked in. You earned {{earned}} points.', '签到成功，获得 {{earned}} 积分。'],
};
