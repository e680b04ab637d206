import type { Catalog } from '../en';

export const notices: Catalog['notices'] = {
  codeMails: {
    signIn: {
      subject: '{code} 是您的 Astrology Guidance 登录验证码',
      opening: '请在应用中输入 {code} 完成登录。',
    },
    alertAddress: {
      subject: '{code} 是您确认 Astrology Guidance 提醒邮箱的验证码',
      opening: '请在应用中输入 {code}，即可用此邮箱接收提醒。',
    },
    closing: '验证码仅可使用一次，十分钟内有效。如非本人操作，请忽略此邮件。',
  },
  titles: {
    risk: '适合审慎冒险的时机',
    purchase: '适合大额消费的时机',
    run: '一连几天的好运',
    sphere: '{sphere}方面的好日子',
  },
  oneDay: '{date}时机有利。',
  days: '{fromDate}至{toDate}时机有利。',
  advice: {
    risk: '星盘支持您在深思熟虑后迈出一步。请核实情况，只冒承受得起的风险。',
    purchase: '财务方面助力充足。记得货比三家，守住预算。',
    run: '生活的多数方面都很顺，正适合推进计划。',
    sphere: '星盘在这方面给您支持，可以准备下一步了。',
    minor: '这几天适合在信任的大人陪伴下尝试新事物。',
  },
  watching: '您关注的是：“{wish}”',
  whose: '本提醒依据{name}的星盘。',
  mailClosing:
    '以上仅供参考，不构成专业意见。如不想再收到此类邮件，请在 Astrology Guidance 应用中修改这条提醒。',
};
