- slug: night-market
  title: 逛夜市
  titleTranslations: { en: Night Market }
  description:
    en: Sam learns to bargain, to eat chilli and to fight for the bill.
    zh: 山姆学讲价，学吃辣，还要学抢着买单。
  episodes:
    - title: 这个多少钱
      titleTranslations: { en: How Much Is This? }
      level: A1
      tags: [shopping, conversation]
      background: night
      ambience: market
      cast: [lin, sam]
      lines:
        - speaker: sam
          text: 你好，这个杯子多少钱？
          translations: { en: 'Hello, how much is this cup?' }
          expression: happy
          readings: { 多少: duō shao }
        - speaker: lin
          text: 十块钱一个。
          translations: { en: Ten yuan each. }
          prop: money
        - speaker: sam
          text: 太贵了！三十块两个，可以吗？
          translations: { en: Too expensive! How about two for thirty? }
          expression: angry
        - speaker: lin
          text: 你要不要再想一想？
          translations: { en: Would you like to think about that again? }
          expression: surprised
        - speaker: sam
          text: 不想了，就三十块！
          translations: { en: "No more thinking. Thirty, and that's final!" }
          expression: angry
        - speaker: lin
          text: 好吧，朋友，明天再来！
          translations: { en: 'All right, my friend. Come again tomorrow!' }
          expression: happy
          pauseMs: 500

    - title: 一点都不辣
      titleTranslations: { en: Not Spicy at All }
      level: A2
      tags: [food, travel]
      background: kitchen
      ambience: kitchen
      cast: [sam, rosa]
      lines:
        - speaker: sam
          text: 奶奶，您做的面条辣不辣？
          translations: { en: 'Grandma, are your noodles spicy?' }
          prop: noodles
        - speaker: rosa
          text: 放心吧，一点都不辣。
          translations: { en: "Don't worry, they're not spicy at all." }
          expression: happy
        - speaker: sam
          text: 水！快给我一杯水！
          translations: { en: 'Water! Quick, give me a glass of water!' }
          expression: surprised
          prop: water
        - speaker: rosa
          text: 孩子，你怎么哭了？
          translations: { en: 'Why are you crying, dear?' }
          expression: puzzled
        - speaker: sam
          text: 因为太好吃了。
          translations: { en: Because it's so delicious. }
          expression: sad
        - speaker: rosa
          text: 那我现在开始放辣椒。
          translations: { en: Then I'll start adding the chilli now. }
          expression: happy
          pauseMs: 500

    - title: 我来买单
      titleTranslations: { en: It's on Me }
      level: B1
      membersOnly: true
      tags: [food, conversation]
      background: teahouse
      ambience: cafe
      cast: [lin, sam]
      lines:
        - speaker: lin
          text: 你是客人，今天必须我请。
          translations: { en: "You're the guest, so today has to be my treat." }
          expression: happy
        - speaker: sam
          text: 上次就是你请的，这次我来。
          translations: { en: You paid last time. This one is mine. }
          prop: money
        - speaker: lin
          text: 别抢了，我刚才已经付过了。
          translations: { en: Don't fight me. I paid a moment ago. }
          expression: happy
        - speaker: sam
          text: 不可能，我一进门就付了！
          translations: { en: That's impossible. I paid as soon as I came in! }
          expression: surprised
          prop: phone
          readings: { 可能: kě néng }
        - speaker: lin
          text: 难道我们付了两次？
          translations: { en: Don't tell me we paid twice. }
          expression: puzzled
        - speaker: sam
          text: 难怪老板一直对我们笑。
          translations: { en: No wonder the owner keeps smiling at us. }
          expression: worried
          pauseMs: 500

- slug: tai-chi
  title: 公园里的高手
  titleTranslations: { en: The Master in the Park }
  description:
    en: Mia wants to learn tai chi. Her teacher is in no hurry at all.
    zh: 米娅想学太极拳，可她的老师一点也不着急。
  episodes:
    - title: 第一课
      titleTranslations: { en: The First Lesson }
      level: A1
      tags: [nature, conversation]
      background: garden
      ambience: park
      cast: [mia, otto]
      lines:
        - speaker: mia
          text: 老师好，我想学太极拳。
          translations: { en: 'Hello, teacher. I want to learn tai chi.' }
          expression: happy
        - speaker: otto
          text: 好，明天早上五点来。
          translations: { en: Good. Come at five tomorrow morning. }
          prop: clock
        - speaker: mia
          text: 五点？我们先做什么？
          translations: { en: At five? What do we do first? }
          expression: surprised
        - speaker: otto
          text: 你先在这里站三个小时。
          translations: { en: First you stand here for three hours. }
        - speaker: mia
          text: 那您做什么呢？
          translations: { en: And what will you do? }
          expression: puzzled
        - speaker: otto
          text: 我在家睡觉。
          translations: { en: "I'll be at home, asleep." }
          expression: happy
          prop: moon
          pauseMs: 500

    - title: 再慢一点
      titleTranslations: { en: Slower Still }
      level: A2
      tags: [nature, entertainment]
      background: park
      ambience: park
      cast: [otto, mia]
      lines:
        - speaker: otto
          text: 你太快了，再慢一点。
          translations: { en: You're too fast. Slow down a little. }
        - speaker: mia
          text: 这个动作我已经做了十分钟了。
          translations: { en: I've been doing this one move for ten minutes. }
          expression: worried
        - speaker: otto
          text: 你看那只猫，它就做得很好。
          translations: { en: Look at that cat. It does it very well. }
          prop: cat
        - speaker: mia
          text: 可是它一直没有动！
          translations: { en: But it hasn't moved at all! }
          expression: angry
        - speaker: otto
          text: 它是我最好的学生。
          translations: { en: It is my best student. }
          expression: happy
        - speaker: mia
          text: 我觉得它只是在等您的鱼。
          translations: { en: I think it's just waiting for your fish. }
          expression: sad
          prop: fish
          pauseMs: 500

    - title: 真正的功夫
      titleTranslations: { en: True Kung Fu }
      level: B1
      tags: [shopping, entertainment]
      background: market
      ambience: market
      cast: [mia, otto]
      lines:
        - speaker: mia
          text: 老师，我们为什么来菜市场？
          translations: { en: 'Teacher, why have we come to the market?' }
        - speaker: otto
          text: 越热闹的地方，心越要安静。
          translations: { en: 'The busier the place, the calmer your mind must be.' }
        - speaker: mia
          text: 就算鸡蛋半价，也不能着急吗？
          translations: { en: "So we mustn't hurry, even when eggs are half price?" }
          expression: puzzled
          prop: egg
        - speaker: otto
          text: 你怎么不早说？快跑！
          translations: { en: Why didn't you say so? Run! }
          expression: surprised
        - speaker: mia
          text: 您不是说越慢越好吗？
          translations: { en: Didn't you say the slower the better? }
          expression: surprised
        - speaker: otto
          text: 平时省下的力气，就是为了今天！
          translations: { en: I've been saving my strength for this very day! }
          expression: happy
          pauseMs: 500
