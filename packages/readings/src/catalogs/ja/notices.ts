import type { Catalog } from '../en';

export const notices: Catalog['notices'] = {
  codeMails: {
    signIn: {
      subject: '{code} は Astrology Guidance のログインコードです',
      opening: 'アプリに {code} を入力してログインしてください。',
    },
    alertAddress: {
      subject: '{code} は Astrology Guidance の通知先の確認コードです',
      opening: 'このアドレスで通知を受け取るには、アプリに {code} を入力してください。',
    },
    closing: 'コードは1回限り、10分間有効です。お心当たりがない場合は、このメールを無視してください。',
  },
  titles: {
    risk: 'よく考えた挑戦の好機',
    purchase: '大きな買い物の好機',
    run: '好調な日が続きます',
    sphere: '{sphere}によい時期',
  },
  oneDay: '{date}が好機です。',
  days: '{fromDate}から{toDate}までが好機です。',
  advice: {
    risk: '熟慮した一歩をチャートが後押ししています。事実を確かめ、失っても困らない範囲にとどめましょう。',
    purchase: 'お金の面に追い風があります。価格を比べ、予算を守りましょう。',
    run: '多くの分野が好調で、計画を進めるのによい時期です。',
    sphere: 'この分野に追い風があります。次の一歩を準備しましょう。',
    minor: '信頼できる大人と一緒に、新しいことを試すのによい時期です。',
  },
  watching: 'ご登録の内容：「{wish}」',
  whose: 'この通知は{name}さんのチャートに基づいています。',
  mailClosing:
    'これは参考情報であり、専門的な助言ではありません。配信を止めるには、Astrology Guidance アプリでこの通知を変更してください。',
};
