- slug: clockwork-knight
  title: The Clockwork Knight
  titleTranslations: { zh: 发条骑士 }
  level: A2
  theme: anime
  ambience: wind
  lines:
    - speaker: aya
      text: Wake up, brave knight! A dragon is flying over the city.
      translations: { zh: 醒醒，勇敢的骑士！有条龙正在城市上空飞。 }
    - speaker: otto
      text: I can't move until you turn the key in my back.
      translations: { zh: 你不转动我背上的钥匙，我就动不了。 }
    - speaker: aya
      text: There you are. How do you feel now?
      translations: { zh: 好了。现在感觉怎么样？ }
    - speaker: otto
      text: I have the power of ten men, for about five minutes.
      translations: { zh: 我有十个人的力气，大约能撑五分钟。 }
      expression: happy
    - speaker: aya
      text: But the castle is six minutes away!
      translations: { zh: 可是到城堡要六分钟！ }
      expression: worried
    - speaker: otto
      text: Then we must use our secret weapon.
      translations: { zh: 那我们只好动用秘密武器了。 }
    - speaker: aya
      text: Do you mean the sword of light?
      translations: { zh: 你是说光之剑吗？ }
      expression: surprised
    - speaker: otto
      text: No, I mean the number nine bus.
      translations: { zh: 不，我是说九路公交车。 }
    - speaker: aya
      text: Hold on, dragon. We are only three stops away!
      translations: { zh: 恶龙，你等着。我们还有三站就到！ }
      expression: happy

- slug: ghost-exam
  title: The Ghost Who Failed
  titleTranslations: { zh: 不及格的幽灵 }
  level: B1
  membersOnly: true
  theme: anime
  ambience: night
  lines:
    - speaker: rosa
      text: Welcome to your final exam at the school for ghosts.
      translations: { zh: 欢迎参加幽灵学校的毕业考试。 }
    - speaker: rosa
      text: All you have to do is frighten one child.
      translations: { zh: 你只需要吓到一个小孩。 }
    - speaker: sam
      text: I tried last night, but she had a difficult maths question.
      translations: { zh: 我昨晚试过了，可她有一道很难的数学题。 }
      expression: worried
    - speaker: rosa
      text: Please tell me that you didn't help her.
      translations: { zh: 你可别告诉我你帮了她。 }
      expression: angry
    - speaker: sam
      text: I wrote the answer on the wall in green fire.
      translations: { zh: 我用绿色的火焰把答案写在了墙上。 }
    - speaker: rosa
      text: That sounds promising. Did anybody scream?
      translations: { zh: 听起来有希望。有人尖叫吗？ }
    - speaker: sam
      text: Her father did, because he had just painted the room.
      translations: { zh: 她爸爸叫了，因为他刚刷完那个房间。 }
    - speaker: rosa
      text: Well, he was a child once. You have passed!
      translations: { zh: 好吧，他也曾经是个小孩。你及格了！ }
      expression: happy

# Lewis Carroll, Alice's Adventures in Wonderland (1865), chapter 6, abridged. Public domain.
- slug: cheshire-cat
  title: Alice and the Cheshire Cat
  titleTranslations: { zh: 爱丽丝与柴郡猫 }
  level: B1
  theme: literature
  ambience: park
  lines:
    - speaker: mia
      text: Would you tell me, please, which way I ought to go from here?
      translations: { zh: 请你告诉我，从这里我该走哪条路？ }
    - speaker: otto
      text: That depends a good deal on where you want to get to.
      translations: { zh: 那多半要看你想去哪里。 }
    - speaker: mia
      text: I don't much care where.
      translations: { zh: 去哪里我都不太在乎。 }
    - speaker: otto
      text: Then it doesn't matter which way you go.
      translations: { zh: 那你走哪条路都没关系。 }
    - speaker: mia
      text: So long as I get somewhere.
      translations: { zh: 只要能走到某个地方就行。 }
    - speaker: otto
      text: Oh, you're sure to do that, if you only walk long enough.
      translations: { zh: 哦，只要走得够久，你一定能走到的。 }
    - speaker: mia
      text: But I don't want to go among mad people.
      translations: { zh: 可我不想到疯子中间去。 }
    - speaker: otto
      text: Oh, you can't help that. We're all mad here.
      translations: { zh: 哦，那可由不得你。我们这里全是疯子。 }
    - speaker: mia
      text: How do you know I'm mad?
      translations: { zh: 你怎么知道我是疯子？ }
    - speaker: otto
      text: You must be, or you wouldn't have come here.
      translations: { zh: 你一定是，不然你就不会到这里来了。 }

# Jane Austen, Pride and Prejudice (1813), chapter 1, abridged. Public domain.
- slug: pride-and-prejudice
  title: Pride and Prejudice
  titleTranslations: { zh: 傲慢与偏见 }
  level: C1
  theme: literature
  lines:
    - speaker: rosa
      text: A single man of large fortune, four or five thousand a year.
      translations: { zh: 一个有钱的单身汉，每年有四五千镑的收入。 }
      expression: happy
    - speaker: rosa
      text: What a fine thing for our girls!
      translations: { zh: 这真是我们女儿的福气！ }
      expression: happy
    - speaker: otto
      text: How so? How can it affect them?
      translations: { zh: 怎么说？这跟她们有什么关系？ }
    - speaker: rosa
      text: How can you be so tiresome!
      translations: { zh: 你怎么这样讨人嫌！ }
      expression: angry
    - speaker: rosa
      text: You must know that I am thinking of his marrying one of them.
      translations: { zh: 你明明知道，我是盘算着让他娶她们中的一个。 }
    - speaker: otto
      text: Is that his design in settling here?
      translations: { zh: 他搬到这里来，就是为了这个打算吗？ }
    - speaker: rosa
      text: You have no compassion on my poor nerves.
      translations: { zh: 你一点也不体谅我脆弱的神经。 }
      expression: sad
    - speaker: otto
      text: You mistake me, my dear. I have a high respect for your nerves.
      translations: { zh: 你误会我了，亲爱的。我非常尊重你的神经。 }
    - speaker: otto
      text: They are my old friends.
      translations: { zh: 它们是我的老朋友了。 }
    - speaker: otto
      text: I have heard you mention them with consideration these twenty years at least.
      translations: { zh: 我听你郑重其事地提起它们，至少有二十年了。 }

- slug: make-or-do
  title: Make or Do?
  titleTranslations: { zh: make 还是 do？ }
  level: A1
  theme: vocabulary
  lines:
    - speaker: lin
      text: Today we look at two small words, make and do.
      translations: { zh: 今天我们来看两个小词：make 和 do。 }
    - speaker: lin
      text: When you make a thing, it is new.
      translations: { zh: 用 make 的时候，做出来的是新东西。 }
    - speaker: ben
      text: So I make a cake, and I make a plan.
      translations: { zh: 所以做蛋糕、做计划都用 make。 }
    - speaker: lin
      text: That's right. We use do for work.
      translations: { zh: 没错。说干活的时候用 do。 }
    - speaker: ben
      text: I do my job, and I do my homework.
      translations: { zh: 做工作、做作业都用 do。 }
    - speaker: lin
      text: Very good. You can also make a friend.
      translations: { zh: 很好。交朋友也可以用 make。 }
    - speaker: ben
      text: And when I make dinner, I make a mess.
      translations: { zh: 我做晚饭的时候，还会弄得一团糟。 }
    - speaker: lin
      text: Yes, and then you do the washing up.
      translations: { zh: 对，然后你就得洗碗。 }
      expression: happy

- slug: across-the-pond
  title: Lifts, Flats and Biscuits
  titleTranslations: { zh: 英式说法 }
  level: A2
  theme: vocabulary
  lines:
    - speaker: noor
      text: Some things change their name when they cross the sea.
      translations: { zh: 有些东西漂洋过海之后就换了名字。 }
    - speaker: noor
      text: An American apartment is a British flat.
      translations: { zh: 公寓在美国叫 apartment，在英国叫 flat。 }
    - speaker: leo
      text: And do I take the elevator to get there?
      translations: { zh: 那我是坐 elevator（电梯）上去吗？ }
    - speaker: noor
      text: You take the lift, if it is working.
      translations: { zh: 你坐的是 lift，如果它没坏的话。 }
    - speaker: leo
      text: Can I have a cookie when I arrive?
      translations: { zh: 到了以后，我能吃块 cookie（饼干）吗？ }
    - speaker: noor
      text: You can have a biscuit with your tea.
      translations: { zh: 你可以喝茶时配一块 biscuit。 }
    - speaker: leo
      text: After all these words, I need a vacation.
      translations: { zh: 学了这么多词，我需要一个 vacation（假期）。 }
    - speaker: noor
      text: Sorry, we only have holidays.
      translations: { zh: 抱歉，我们这里只有 holiday。 }
      expression: happy

- slug: doctors-appointment
  title: Calling the Doctor
  titleTranslations: { zh: 预约看病 }
  level: A2
  theme: dailyLife
  ambience: office
  lines:
    - speaker: lin
      text: Good morning, this is the health centre. How can I help?
      translations: { zh: 早上好，这里是医疗中心。有什么可以帮您？ }
    - speaker: kai
      text: I feel ill, and I need to see a doctor.
      translations: { zh: 我不舒服，需要看医生。 }
      expression: sad
    - speaker: lin
      text: What seems to be the problem?
      translations: { zh: 您哪里不舒服？ }
    - speaker: kai
      text: My head hurts, and I have a bad cold.
      translations: { zh: 我头疼，还得了重感冒。 }
    - speaker: lin
      text: I can give you ten o'clock, three weeks from today.
      translations: { zh: 我可以给您约三周后的十点。 }
    - speaker: kai
      text: But I will be better by then!
      translations: { zh: 可到那时候我都好了！ }
      expression: surprised
    - speaker: lin
      text: Yes, our system works very well.
      translations: { zh: 是的，我们的办法很管用。 }
      expression: happy
    - speaker: lin
      text: Wait, there is a free place at two this afternoon.
      translations: { zh: 等一下，今天下午两点有个空位。 }
    - speaker: kai
      text: I'll take it. Thank you very much.
      translations: { zh: 我就要这个时间。非常感谢。 }
      expression: happy

- slug: parcel-next-door
  title: The Parcel Next Door
  titleTranslations: { zh: 邻居家的包裹 }
  level: B1
  theme: dailyLife
  ambience: street
  lines:
    - speaker: mia
      text: Sorry to bother you, but did a parcel come for me?
      translations: { zh: 不好意思打扰了，有我的包裹送到您这里吗？ }
    - speaker: otto
      text: It did. The driver left it in a safe place.
      translations: { zh: 有。快递员把它放在了一个安全的地方。 }
    - speaker: mia
      text: That's a relief. Where exactly is it?
      translations: { zh: 那就放心了。具体在哪里？ }
    - speaker: otto
      text: It's on the roof of my garage.
      translations: { zh: 在我家车库的顶上。 }
    - speaker: mia
      text: I don't suppose you have a ladder I could borrow?
      translations: { zh: 不知道您有没有梯子可以借我用用？ }
      expression: worried
    - speaker: otto
      text: I'm afraid not. Was it anything important?
      translations: { zh: 恐怕没有。是什么要紧的东西吗？ }
    - speaker: mia
      text: As a matter of fact, it was a ladder.
      translations: { zh: 说实话，就是一架梯子。 }
      expression: sad
    - speaker: otto
      text: You had better come in. I'll put the kettle on.
      translations: { zh: 你还是进来吧。我去烧水泡茶。 }
      expression: happy

- slug: best-man
  title: The Best Man's Speech
  titleTranslations: { zh: 伴郎致辞 }
  level: B2
  theme: speeches
  ambience: cafe
  lines:
    - speaker: ben
      text: Ladies and gentlemen, I have been told to keep this short.
      translations: { zh: 女士们，先生们，有人叮嘱我长话短说。 }
    - speaker: ben
      text: I have known the groom since our first day at school.
      translations: { zh: 我从上学第一天起就认识新郎了。 }
    - speaker: ben
      text: He borrowed my pencil, and I remain hopeful.
      translations: { zh: 他借走了我的铅笔，我至今还盼着他还。 }
    - speaker: ben
      text: He has been late for every important event in his life.
      translations: { zh: 他这辈子每逢大事必迟到。 }
    - speaker: ben
      text: Yet on their first date, he arrived an hour early.
      translations: { zh: 可是他们第一次约会，他早到了一个小时。 }
    - speaker: ben
      text: That was when we realised that something serious had happened.
      translations: { zh: 那时我们就明白，他是动真格的了。 }
    - speaker: ben
      text: She makes him braver, kinder and considerably better dressed.
      translations: { zh: 她让他更勇敢、更体贴，穿着也体面多了。 }
    - speaker: ben
      text: May they always find each other worth waiting for.
      translations: { zh: 愿他们永远觉得彼此值得等待。 }
    - speaker: ben
      text: Please raise your glasses to the bride and groom!
      translations: { zh: 请大家举杯，敬新娘和新郎！ }
      expression: happy

- slug: save-the-library
  title: In Defence of the Library
  titleTranslations: { zh: 为图书馆说句话 }
  level: C1
  membersOnly: true
  theme: speeches
  lines:
    - speaker: rosa
      text: Members of the council, you tell us that the library makes no profit.
      translations: { zh: 各位议员，你们说图书馆不赚钱。 }
    - speaker: rosa
      text: Neither does the pavement, yet we find it rather useful.
      translations: { zh: 人行道也不赚钱，可我们觉得它相当有用。 }
    - speaker: rosa
      text: It is the only building in town where nobody is expected to buy anything.
      translations: { zh: 全镇只有这一座建筑，不指望任何人进来消费。 }
    - speaker: rosa
      text: A child may walk in with empty pockets and leave with an entire world.
      translations: { zh: 一个孩子可以口袋空空地进去，带着整个世界出来。 }
    - speaker: rosa
      text: You have calculated precisely what it costs to keep the doors open.
      translations: { zh: 你们精确地算出了继续开馆的成本。 }
    - speaker: rosa
      text: Has anyone estimated the cost of shutting them?
      translations: { zh: 可有谁估算过关门的代价？ }
    - speaker: rosa
      text: We inherited this place from people far poorer than ourselves.
      translations: { zh: 把这个地方留给我们的人，远比我们贫穷。 }
    - speaker: rosa
      text: Let us have the decency to hand it on.
      translations: { zh: 我们理应把它传下去。 }
    - speaker: rosa
      text: Like everything else in a library, it was only ever borrowed.
      translations: { zh: 就像图书馆里的一切，它本来就只是借来的。 }
