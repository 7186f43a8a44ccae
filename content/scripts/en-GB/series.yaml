- slug: last-ferry
  title: The Last Ferry
  titleTranslations: { zh: 末班渡轮 }
  description:
    en: Mia has a birthday cake, a late train and one boat left to catch.
    zh: 米娅带着生日蛋糕，火车却晚点了，而渡轮只剩最后一班。
  episodes:
    - title: A Slight Delay
      titleTranslations: { zh: 稍有延误 }
      level: A2
      tags: [travel, conversation]
      background: station
      ambience: station
      cast: [mia, otto]
      lines:
        - speaker: mia
          text: Excuse me, when is the next train to the coast?
          translations: { zh: 请问，下一班去海边的火车是几点？ }
          expression: worried
        - speaker: otto
          text: The four o'clock train leaves at five.
          translations: { zh: 四点的那班车五点开。 }
        - speaker: mia
          text: But I need to take this cake to the island tonight!
          translations: { zh: 可我今晚得把这个蛋糕送到岛上！ }
          expression: surprised
          prop: cake
        - speaker: otto
          text: I'm sorry, there are sheep on the line.
          translations: { zh: 很抱歉，铁轨上有羊。 }
          expression: sad
        - speaker: mia
          text: Can't you ask them to move?
          translations: { zh: 就不能请它们让一让吗？ }
          expression: puzzled
        - speaker: otto
          text: We did. They are thinking about it.
          translations: { zh: 请过了。它们正在考虑。 }
          expression: happy
          pauseMs: 500

    - title: Down to the Harbour
      titleTranslations: { zh: 赶往港口 }
      level: B1
      tags: [travel, conversation]
      background: harbour
      ambience: harbour
      cast: [mia, ben]
      lines:
        - speaker: mia
          text: Excuse me, is this the way to the ferry?
          translations: { zh: 请问，去渡轮是走这条路吗？ }
        - speaker: ben
          text: It is, but you had better hurry.
          translations: { zh: 是的，不过你最好快一点。 }
        - speaker: mia
          text: I think I can see the harbour from here.
          translations: { zh: 我想我从这里能看到港口。 }
          expression: happy
        - speaker: ben
          text: The last boat leaves at half past six.
          translations: { zh: 最后一班船六点半开。 }
        - speaker: mia
          text: Then I have three minutes. Thank you!
          translations: { zh: 那我只有三分钟了。谢谢！ }
          expression: surprised
        - speaker: ben
          text: Mind the step on your way down.
          translations: { zh: 下去的时候小心台阶。 }
          expression: happy

    - title: All Aboard
      titleTranslations: { zh: 上船啦 }
      level: B1
      tags: [travel, entertainment]
      background: ferry
      ambience: harbour
      cast: [ben, mia]
      lines:
        - speaker: mia
          text: You again! I ran all the way, and you walked.
          translations: { zh: 又是你！我一路跑来，你却是走来的。 }
          expression: surprised
        - speaker: ben
          text: The boat never leaves without me.
          translations: { zh: 我不来，这船是不会开的。 }
          expression: happy
        - speaker: mia
          text: What makes you so important?
          translations: { zh: 你怎么就这么重要？ }
          expression: puzzled
        - speaker: ben
          text: Well, I happen to be the captain.
          translations: { zh: 这个嘛，我正好是船长。 }
          prop: boat
        - speaker: mia
          text: Then why did you tell me to hurry?
          translations: { zh: 那你为什么催我快一点？ }
          expression: angry
        - speaker: ben
          text: I didn't want to leave that cake behind.
          translations: { zh: 我可不想把那个蛋糕落下。 }
          expression: happy
          pauseMs: 500

- slug: village-show
  title: The Village Show
  titleTranslations: { zh: 乡村园艺赛 }
  description:
    en: Two very polite neighbours, one prize, and a pumpkin that has gone missing.
    zh: 两位彬彬有礼的邻居，一个大奖，还有一个不翼而飞的南瓜。
  episodes:
    - title: Friendly Rivals
      titleTranslations: { zh: 友好的对手 }
      level: B1
      tags: [nature, conversation]
      background: park
      ambience: park
      cast: [rosa, otto]
      lines:
        - speaker: rosa
          text: What a sweet little pumpkin you have grown!
          translations: { zh: 你种的小南瓜真可爱！ }
          expression: happy
        - speaker: otto
          text: Little? It took three men to lift it.
          translations: { zh: 小？要三个男人才抬得动呢。 }
          expression: angry
        - speaker: rosa
          text: Mine has become part of the local map.
          translations: { zh: 我的那个已经标在本地地图上了。 }
        - speaker: otto
          text: I suppose you expect to win again this year.
          translations: { zh: 看来你觉得今年又赢定了。 }
          expression: puzzled
        - speaker: rosa
          text: Winning means nothing to me, dear.
          translations: { zh: 亲爱的，输赢对我来说无所谓。 }
        - speaker: otto
          text: Then why have you built another shelf?
          translations: { zh: 那你为什么又做了一个奖杯架？ }
          pauseMs: 500

    - title: The Missing Pumpkin
      titleTranslations: { zh: 南瓜失踪了 }
      level: B2
      tags: [entertainment, family]
      background: market
      ambience: market
      cast: [noor, rosa]
      lines:
        - speaker: rosa
          text: Officer, my pumpkin has vanished, and I suspect my neighbour.
          translations: { zh: 警官，我的南瓜不见了，我怀疑是邻居干的。 }
          expression: angry
        - speaker: noor
          text: That's a serious accusation. Have you any evidence?
          translations: { zh: 这个指控可不轻。您有证据吗？ }
        - speaker: rosa
          text: He wished me luck, and he seemed to mean it.
          translations: { zh: 他祝我好运，而且好像是真心的。 }
        - speaker: noor
          text: Does anyone else have a key to the garden?
          translations: { zh: 还有别人有花园的钥匙吗？ }
          expression: puzzled
          prop: key
        - speaker: rosa
          text: Only my grandson, who is learning to cook.
          translations: { zh: 只有我孙子，他正在学做菜。 }
          expression: happy
        - speaker: noor
          text: Would that be the young man selling soup?
          translations: { zh: 是那边卖汤的小伙子吗？ }
          expression: worried
          pauseMs: 500

    - title: First Prize
      titleTranslations: { zh: 一等奖 }
      level: B2
      membersOnly: true
      tags: [food, family]
      background: kitchen
      ambience: kitchen
      cast: [rosa, sam]
      lines:
        - speaker: sam
          text: In my defence, you told me to eat more vegetables.
          translations: { zh: 我得辩解一句，是您让我多吃蔬菜的。 }
          expression: worried
        - speaker: rosa
          text: I devoted six months of my life to that pumpkin!
          translations: { zh: 我在那个南瓜上花了整整六个月！ }
          expression: angry
        - speaker: sam
          text: Would it help to know that the soup won first prize?
          translations: { zh: 要是告诉您那锅汤得了一等奖，您会好受些吗？ }
          prop: gift
        - speaker: rosa
          text: Did it really? And who came second?
          translations: { zh: 真的吗？那谁得了第二？ }
          expression: surprised
        - speaker: sam
          text: The man next door. He looked absolutely furious.
          translations: { zh: 隔壁那位先生。他看上去气坏了。 }
        - speaker: rosa
          text: I have always said that you had talent.
          translations: { zh: 我一直都说你有天分。 }
          expression: happy
          pauseMs: 500
