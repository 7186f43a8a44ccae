- slug: corner-cafe
  title: Corner Café
  titleTranslations: { zh: 街角咖啡馆 }
  description:
    en: Leo has a new job, a patient boss and no idea how to make coffee.
    zh: 利奥有了新工作和一位耐心的老板，就是不会做咖啡。
  episodes:
    - title: Help Wanted
      titleTranslations: { zh: 招人啦 }
      level: A1
      tags: [work, food]
      background: cafe
      ambience: cafe
      cast: [leo, lin]
      lines:
        - speaker: leo
          text: Hello! I want to work here.
          translations: { zh: 你好！我想在这里工作。 }
          expression: happy
        - speaker: lin
          text: Great. Can you make coffee?
          translations: { zh: 太好了。你会做咖啡吗？ }
          prop: coffee
        - speaker: leo
          text: No, but I drink a lot of it.
          translations: { zh: 不会，不过我喝得很多。 }
        - speaker: lin
          text: Can you come at five in the morning?
          translations: { zh: 你早上五点能来吗？ }
          expression: puzzled
          prop: clock
        - speaker: leo
          text: No problem. I never sleep.
          translations: { zh: 没问题。我从来不睡觉。 }
          expression: happy
        - speaker: lin
          text: You can start today.
          translations: { zh: 你今天就可以上班。 }
          expression: happy
          pauseMs: 500

    - title: The Usual
      titleTranslations: { zh: 老样子 }
      level: A2
      tags: [food, conversation]
      background: park
      ambience: park
      cast: [otto, leo]
      lines:
        - speaker: otto
          text: Nice coffee cart, young man. Give me the usual.
          translations: { zh: 小伙子，咖啡车不错。给我来份老样子。 }
        - speaker: leo
          text: It's my first week. What do you usually have?
          translations: { zh: 我第一周上班。您平时都点什么？ }
          expression: worried
        - speaker: otto
          text: I don't know. I just ask for the usual.
          translations: { zh: 我不知道。我一向只说“老样子”。 }
          expression: puzzled
        - speaker: leo
          text: Try this, and tell me what you think.
          translations: { zh: 您尝尝这个，告诉我觉得怎么样。 }
          prop: coffee
        - speaker: otto
          text: It's too cold and much too sweet.
          translations: { zh: 太凉了，而且甜得过头。 }
          expression: angry
        - speaker: otto
          text: That's the one! See you tomorrow.
          translations: { zh: 就是这个味道！明天见。 }
          expression: happy
          pauseMs: 500

    - title: Five Stars
      titleTranslations: { zh: 五星好评 }
      level: A2
      tags: [work, food]
      background: kitchen
      ambience: kitchen
      cast: [lin, leo]
      lines:
        - speaker: lin
          text: A famous food writer was here last night!
          translations: { zh: 昨晚有位著名的美食作家来过！ }
          expression: surprised
          prop: phone
        - speaker: leo
          text: Was it the woman who got the burned cake?
          translations: { zh: 是吃到烤焦的蛋糕的那位女士吗？ }
          expression: worried
        - speaker: lin
          text: She says it's the best in the city.
          translations: { zh: 她说那是全城最好吃的蛋糕。 }
          expression: happy
          prop: cake
        - speaker: leo
          text: But I just forgot to turn off the oven.
          translations: { zh: 可我只是忘了关烤箱。 }
        - speaker: lin
          text: Well, there are fifty people in line outside.
          translations: { zh: 反正，外面有五十个人在排队。 }
        - speaker: leo
          text: Give me an hour. I can forget again.
          translations: { zh: 给我一个小时。我可以再忘一次。 }
          expression: happy
          pauseMs: 500

- slug: cat-sitter
  title: The Cat Sitter
  titleTranslations: { zh: 猫咪保姆 }
  description:
    en: Kai agrees to watch a cat for one week. The cat has career plans.
    zh: 小凯答应帮忙照看一周猫，没想到这只猫有自己的职业规划。
  episodes:
    - title: A Few Simple Rules
      titleTranslations: { zh: 几条简单的规矩 }
      level: B1
      tags: [family, entertainment]
      background: livingRoom
      ambience: room
      cast: [rosa, kai]
      lines:
        - speaker: rosa
          text: Thanks for watching my cat. He's no trouble at all.
          translations: { zh: 谢谢你帮我照看猫。他一点也不麻烦。 }
          expression: happy
        - speaker: kai
          text: Then why are the instructions forty pages long?
          translations: { zh: 那为什么说明书有四十页？ }
          expression: puzzled
          prop: book
        - speaker: rosa
          text: That's just the part about breakfast.
          translations: { zh: 那只是早餐的部分。 }
          prop: fish
        - speaker: kai
          text: I have to work from home. Will he mind?
          translations: { zh: 我得居家办公。他会介意吗？ }
          expression: worried
        - speaker: rosa
          text: Not if you let him use the computer.
          translations: { zh: 只要你让他用电脑，他就不介意。 }
        - speaker: kai
          text: I really hope that was a joke.
          translations: { zh: 我真希望您是在开玩笑。 }
          expression: surprised
          pauseMs: 500

    - title: Reply All
      titleTranslations: { zh: 回复所有人 }
      level: B2
      tags: [work, entertainment]
      background: office
      ambience: office
      cast: [kai, noor]
      lines:
        - speaker: noor
          text: We need to discuss the message you sent our client.
          translations: { zh: 我们得谈谈你发给客户的那条消息。 }
          prop: letter
        - speaker: kai
          text: I can explain. I only left the room for a minute.
          translations: { zh: 我可以解释。我只离开了房间一分钟。 }
          expression: worried
        - speaker: noor
          text: You answered their offer with ninety question marks.
          translations: { zh: 你用九十个问号回复了他们的报价。 }
        - speaker: kai
          text: I take full responsibility. Have they canceled the deal?
          translations: { zh: 我负全部责任。他们取消合作了吗？ }
          expression: sad
        - speaker: noor
          text: Actually, they apologized and doubled the budget.
          translations: { zh: 其实，他们道了歉，还把预算翻了一倍。 }
          expression: happy
          prop: money
        - speaker: kai
          text: I've been working with a very tough consultant.
          translations: { zh: 我最近请了一位非常强硬的顾问。 }
          expression: happy
          prop: cat
          pauseMs: 500

    - title: Welcome Home
      titleTranslations: { zh: 欢迎回家 }
      level: B2
      membersOnly: true
      tags: [travel, work]
      background: airport
      ambience: station
      cast: [rosa, kai]
      lines:
        - speaker: rosa
          text: There you are! Did my little angel behave himself?
          translations: { zh: 你来啦！我的小天使乖不乖？ }
          expression: happy
        - speaker: kai
          text: He destroyed two pillows and got me promoted.
          translations: { zh: 他毁了两个枕头，还让我升了职。 }
        - speaker: rosa
          text: Is that all? His last sitter became company president.
          translations: { zh: 就这些？上一个照看他的人当上了公司总裁。 }
          expression: puzzled
        - speaker: kai
          text: Is there any chance you'll be traveling again soon?
          translations: { zh: 您最近还有可能再出门吗？ }
          expression: surprised
        - speaker: rosa
          text: Next month, but there's a waiting list.
          translations: { zh: 下个月，不过想照看他得排队。 }
          prop: plane
        - speaker: kai
          text: Tell him I'm prepared to offer fresh salmon.
          translations: { zh: 请转告他，我愿意提供新鲜三文鱼。 }
          expression: happy
          prop: fish
          pauseMs: 500
