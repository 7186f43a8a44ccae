- slug: nice-to-meet-you
  title: はじめまして
  titleTranslations: { en: Nice to Meet You, zh: 初次见面 }
  level: A1
  tags: [school, conversation]
  background: classroom
  ambience: room
  cast: [kai, noor]
  lines:
    - speaker: kai
      text: はじめまして。名前はカイです。
      translations:
        en: Nice to meet you. My name is Kai.
        zh: 初次见面。我叫小凯。
      expression: happy
    - speaker: noor
      text: どうぞよろしくお願いします。
      translations:
        en: It's a pleasure to meet you.
        zh: 请多关照。
      expression: happy
    - speaker: kai
      text: 新しい先生は怖い人ですか。
      translations:
        en: Is the new teacher scary?
        zh: 新来的老师很凶吗？
      expression: worried
    - speaker: noor
      text: いいえ、とても優しい人ですよ。
      translations:
        en: No, she's a very kind person.
        zh: 不，她人非常好。
    - speaker: kai
      text: 先生の友達ですか。
      translations:
        en: Are you a friend of hers?
        zh: 你是老师的朋友吗？
      expression: puzzled
    - speaker: noor
      text: 私が先生です。座ってください。
      translations:
        en: I am the teacher. Please sit down.
        zh: 我就是老师。请坐。
      expression: happy
      pauseMs: 500

- slug: after-you
  title: お先にどうぞ
  titleTranslations: { en: After You, zh: 您先请 }
  level: B1
  tags: [work, conversation]
  background: office
  ambience: office
  cast: [otto, mia]
  lines:
    - speaker: otto
      text: もう八時だよ。まだ帰らないの？
      translations:
        en: It's already eight. Aren't you going home yet?
        zh: 已经八点了。你还不回去吗？
      prop: clock
    - speaker: mia
      text: 部長より先には帰れません。
      translations:
        en: I can't leave before my manager does.
        zh: 我不能比部长先走。
      expression: worried
    - speaker: otto
      text: 私は君が終わるのを待っていたんだ。
      translations:
        en: I was waiting for you to finish.
        zh: 我是在等你做完啊。
      expression: surprised
    - speaker: mia
      text: 仕事は五時に終わっています。
      translations:
        en: I finished my work at five.
        zh: 我的工作五点就做完了。
      expression: surprised
    - speaker: otto
      text: じゃあ、ずっと何を調べていたの？
      translations:
        en: Then what have you been looking up all this time?
        zh: 那你一直在查什么？
      expression: puzzled
      prop: computer
    - speaker: mia
      text: 上司を早く帰らせる方法です。
      translations:
        en: How to make your boss go home early.
        zh: 怎么让上司早点回家。
      expression: happy
      pauseMs: 500
