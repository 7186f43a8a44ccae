- slug: ramen-apprentice
  title: ラーメン屋の新人
  titleTranslations: { en: The Ramen Apprentice, zh: 拉面店的新人 }
  description:
    en: Sam comes in for lunch and stays to learn the secret of the soup.
    zh: 山姆本来只是来吃午饭，却留下来学起了汤的秘方。
  episodes:
    - title: いらっしゃいませ
      titleTranslations: { en: Come On In, zh: 欢迎光临 }
      level: A1
      tags: [food, conversation]
      background: ramenShop
      ambience: kitchen
      cast: [rosa, sam]
      lines:
        - speaker: rosa
          text: いらっしゃいませ。何にしますか。
          translations:
            en: Welcome. What will you have?
            zh: 欢迎光临。您要点什么？
          expression: happy
          readings: { 何: なに }
        - speaker: sam
          text: 大きいラーメンをください。
          translations:
            en: A large ramen, please.
            zh: 请给我一份大碗拉面。
          prop: noodles
        - speaker: rosa
          text: はい、どうぞ。千円です。
          translations:
            en: Here you are. That's a thousand yen.
            zh: 好的，请用。一千日元。
        - speaker: sam
          text: すみません、お金がありません。
          translations:
            en: I'm sorry, I don't have any money.
            zh: 对不起，我没带钱。
          expression: worried
          prop: money
        - speaker: rosa
          text: じゃあ、時間はありますか。
          translations:
            en: Well, do you have any time?
            zh: 那你有时间吗？
          expression: puzzled
          pauseMs: 500
        - speaker: sam
          text: はい、今日からここで働きます。
          translations:
            en: Yes. I'll work here from today.
            zh: 有，我从今天起在这里工作。
          expression: happy

    - title: 朝の買い物
      titleTranslations: { en: The Morning Shopping, zh: 早上的采购 }
      level: A2
      tags: [shopping, work]
      background: market
      ambience: market
      cast: [sam, aya]
      lines:
        - speaker: sam
          text: すみません、卵を百個ください。
          translations:
            en: Excuse me, a hundred eggs, please.
            zh: 你好，请给我一百个鸡蛋。
          prop: egg
        - speaker: aya
          text: そんなに食べるんですか。
          translations:
            en: Are you going to eat that many?
            zh: 你要吃那么多吗？
          expression: surprised
        - speaker: sam
          text: いいえ、店で使うんです。
          translations:
            en: No, they're for the shop.
            zh: 不是，是店里要用。
        - speaker: aya
          text: 重いですよ。車で来ましたか。
          translations:
            en: They're heavy. Did you come by car?
            zh: 很重的。你是开车来的吗？
          prop: car
        - speaker: sam
          text: 自転車です。昨日、初めて乗りました。
          translations:
            en: By bicycle. I rode one for the first time yesterday.
            zh: 骑自行车来的。昨天才第一次骑。
          expression: happy
        - speaker: aya
          text: 私が店まで持って行きます。
          translations:
            en: I'll take them to the shop myself.
            zh: 还是我送到店里去吧。
          expression: worried
          pauseMs: 500

    - title: スープの秘密
      titleTranslations: { en: The Secret of the Soup, zh: 汤的秘密 }
      level: B1
      membersOnly: true
      tags: [food, work]
      background: night
      ambience: night
      cast: [rosa, sam]
      lines:
        - speaker: sam
          text: そろそろスープの秘密を教えてください。
          translations:
            en: Isn't it time you told me the secret of the soup?
            zh: 差不多该把汤的秘密告诉我了吧。
        - speaker: rosa
          text: 誰にも言わないと約束できますか。
          translations:
            en: Can you promise not to tell anyone?
            zh: 你能保证不告诉任何人吗？
        - speaker: sam
          text: もちろんです。三年も待ちましたから。
          translations:
            en: Of course. I've waited three whole years.
            zh: 当然。我都等了三年了。
          expression: happy
        - speaker: rosa
          text: お客さんを一時間待たせるんです。
          translations:
            en: You make the customers wait for an hour.
            zh: 就是让客人等上一个小时。
          expression: happy
          prop: clock
        - speaker: sam
          text: 本当にそれだけですか。
          translations:
            en: Is that really all?
            zh: 真的就这样吗？
          expression: surprised
        - speaker: rosa
          text: おなかがすけば、何でもおいしいんですよ。
          translations:
            en: Anything is delicious when you're hungry.
            zh: 肚子饿了，吃什么都香。
          expression: happy
          prop: noodles
          pauseMs: 500
          readings: { 何: なん }

- slug: spring-trip
  title: 春の旅
  titleTranslations: { en: A Trip in Spring, zh: 春日之旅 }
  description:
    en: Aya has planned every minute of the trip. Leo has planned the meals.
    zh: 小雅把旅程安排到了每一分钟，利奥只安排了吃什么。
  episodes:
    - title: 駅で
      titleTranslations: { en: At the Station, zh: 在车站 }
      level: A1
      tags: [travel, food]
      background: station
      ambience: station
      cast: [aya, leo]
      lines:
        - speaker: aya
          text: おはよう。電車は九時に来ますよ。
          translations:
            en: Morning. The train comes at nine.
            zh: 早。电车九点到。
          prop: train
        - speaker: leo
          text: 今日はいい天気ですね。
          translations:
            en: The weather is nice today, isn't it?
            zh: 今天天气真好啊。
          expression: happy
        - speaker: aya
          text: そのかばんの中は何ですか。
          translations:
            en: What's in that bag?
            zh: 那个包里是什么？
          expression: puzzled
          prop: suitcase
          readings: { 何: なん }
        - speaker: leo
          text: お弁当が三つあります。
          translations:
            en: There are three boxed lunches.
            zh: 有三份便当。
          expression: happy
        - speaker: aya
          text: ありがとう。でも、二人ですよ。
          translations:
            en: Thank you. But there are two of us.
            zh: 谢谢。不过我们只有两个人呀。
          expression: happy
        - speaker: leo
          text: アヤさんも食べますか。
          translations:
            en: Oh, are you eating too, Aya?
            zh: 小雅你也要吃吗？
          expression: surprised
          pauseMs: 500

    - title: 花より団子
      titleTranslations: { en: Dumplings over Blossoms, zh: 赏花不如吃团子 }
      level: A2
      tags: [travel, nature]
      background: blossom
      ambience: park
      cast: [aya, leo]
      lines:
        - speaker: aya
          text: 見てください。桜がきれいですね。
          translations:
            en: Look. Aren't the cherry blossoms beautiful?
            zh: 你看，樱花真美啊。
          expression: happy
          prop: flower
        - speaker: leo
          text: ピンクと白と緑で、春らしいですね。
          translations:
            en: Pink, white and green. It really feels like spring.
            zh: 粉的、白的、绿的，真有春天的感觉。
          expression: happy
        - speaker: aya
          text: 緑の花はどこにありますか。
          translations:
            en: Where are the green flowers?
            zh: 哪里有绿色的花？
          expression: puzzled
        - speaker: leo
          text: すみません、団子の話でした。
          translations:
            en: Sorry, I was talking about the dumplings.
            zh: 不好意思，我说的是团子。
          expression: worried
        - speaker: aya
          text: 山の写真は撮りましたか。
          translations:
            en: Did you take a picture of the mountain?
            zh: 山的照片你拍了吗？
          expression: angry
        - speaker: leo
          text: はい、団子の後ろに少し見えます。
          translations:
            en: Yes, you can see a bit of it behind the dumplings.
            zh: 拍了，在团子后面能看到一点。
          expression: happy
          pauseMs: 500

    - title: おみくじ
      titleTranslations: { en: The Fortune Slip, zh: 抽签 }
      level: A2
      tags: [travel, entertainment]
      background: shrine
      ambience: wind
      cast: [leo, aya]
      lines:
        - speaker: aya
          text: おみくじに何と書いてありますか。
          translations:
            en: What does your fortune say?
            zh: 你的签上写着什么？
          readings: { 何: なん, おみくじ: おみくじ }
        - speaker: leo
          text: 大切なものをなくすそうです。
          translations:
            en: It says I will lose something precious.
            zh: 说我会失去重要的东西。
          expression: worried
        - speaker: aya
          text: 私は、いいものをもらうそうです。
          translations:
            en: Mine says I will be given something nice.
            zh: 我的说我会得到好东西。
          expression: happy
        - speaker: leo
          text: 大変だ、最後の団子がありません！
          translations:
            en: Oh no, the last dumpling is gone!
            zh: 糟了，最后一串团子不见了！
          expression: surprised
        - speaker: aya
          text: ごちそうさまでした。
          translations:
            en: Thank you, it was delicious.
            zh: 多谢款待。
          expression: happy
          pauseMs: 500
        - speaker: leo
          text: この神社はよく当たりますね。
          translations:
            en: This shrine's fortunes are very accurate.
            zh: 这座神社的签可真灵啊。
          expression: sad
