- slug: star-delivery
  title: Star Delivery
  titleTranslations: { zh: 星际外卖 }
  level: A2
  theme: anime
  ambience: wind
  lines:
    - speaker: aya
      text: Captain, three pirate ships are right behind us!
      translations: { zh: 船长，三艘海盗船就在我们后面！ }
      expression: worried
    - speaker: kai
      text: What do they want from a little ship like ours?
      translations: { zh: 我们这么小的飞船，他们想要什么？ }
    - speaker: aya
      text: They want the last hot pizza in space.
      translations: { zh: 他们想要太空里最后一张热比萨。 }
    - speaker: kai
      text: Never! I gave my word to a hungry child on Mars.
      translations: { zh: 休想！我答应过火星上一个饿肚子的孩子。 }
      expression: angry
    - speaker: aya
      text: We only have power for one more jump.
      translations: { zh: 我们的能量只够再跳跃一次。 }
    - speaker: kai
      text: Turn on the radio, and tell them what is on it.
      translations: { zh: 打开无线电，告诉他们比萨上放了什么。 }
    - speaker: aya
      text: Attention, pirates. This pizza has extra pineapple.
      translations: { zh: 海盗们请注意。这张比萨加了双份菠萝。 }
    - speaker: aya
      text: I can't believe it. They are turning around!
      translations: { zh: 真不敢相信。他们掉头了！ }
      expression: surprised
    - speaker: kai
      text: It works every time. Full speed to Mars!
      translations: { zh: 这招每次都灵。全速飞向火星！ }
      expression: happy

- slug: final-form
  title: My Final Form
  titleTranslations: { zh: 我的最终形态 }
  level: B2
  membersOnly: true
  theme: anime
  ambience: night
  lines:
    - speaker: leo
      text: You fought well, but you haven't seen my final form!
      translations: { zh: 你打得不错，可你还没见过我的最终形态！ }
      expression: angry
    - speaker: mia
      text: How long is this transformation going to take?
      translations: { zh: 这次变身要花多长时间？ }
    - speaker: leo
      text: About three episodes, including the memories of my childhood.
      translations: { zh: 大概三集，包括我的童年回忆。 }
    - speaker: mia
      text: Unfortunately, I have a chemistry test in the morning.
      translations: { zh: 不巧，我明天早上有化学考试。 }
    - speaker: leo
      text: The fate of the universe is at stake!
      translations: { zh: 这可关系到宇宙的命运！ }
      expression: surprised
    - speaker: mia
      text: You obviously haven't met my teacher.
      translations: { zh: 你显然没见过我的老师。 }
    - speaker: leo
      text: Wait, is she the one with the silver glasses?
      translations: { zh: 等等，是戴银边眼镜的那位吗？ }
      expression: worried
    - speaker: mia
      text: Yes, and she mentioned that you still owe her a report.
      translations: { zh: 对，她还提到你欠她一份报告。 }
    - speaker: leo
      text: The universe is yours. You never saw me.
      translations: { zh: 宇宙归你了。就当你没见过我。 }
      expression: worried

# Retold from Aesop. Public domain.
- slug: north-wind
  title: The North Wind and the Sun
  titleTranslations: { zh: 北风和太阳 }
  level: A2
  theme: literature
  ambience: wind
  lines:
    - speaker: rosa
      text: The North Wind and the Sun were arguing about who was stronger.
      translations: { zh: 北风和太阳在争论谁更强大。 }
    - speaker: rosa
      text: Just then, a traveler came along in a warm coat.
      translations: { zh: 就在这时，一个穿着厚外套的旅人走了过来。 }
    - speaker: rosa
      text: They agreed on a simple test.
      translations: { zh: 他们约定做一个简单的比试。 }
    - speaker: rosa
      text: Whoever made him take off the coat would win.
      translations: { zh: 谁能让他脱下外套，谁就赢。 }
    - speaker: rosa
      text: The North Wind blew as hard as he could.
      translations: { zh: 北风使出全力吹了起来。 }
    - speaker: rosa
      text: But the man only held his coat more tightly.
      translations: { zh: 可那个人只是把外套裹得更紧了。 }
    - speaker: rosa
      text: Then the Sun came out and began to shine.
      translations: { zh: 接着太阳出来了，洒下阳光。 }
    - speaker: rosa
      text: Soon the man felt warm and took off his coat.
      translations: { zh: 不一会儿，那个人觉得暖和，就脱下了外套。 }
    - speaker: rosa
      text: Kindness can often do what force cannot.
      translations: { zh: 温和往往能做到强力做不到的事。 }

# Retold from Mark Twain, The Adventures of Tom Sawyer (1876), chapter 2. Public domain.
- slug: tom-sawyer
  title: Tom Sawyer Paints the Fence
  titleTranslations: { zh: 汤姆·索亚刷篱笆 }
  level: B1
  theme: literature
  ambience: park
  lines:
    - speaker: mia
      text: It was a beautiful Saturday, and Tom had to paint the fence.
      translations: { zh: 那是个晴朗的星期六，汤姆却得刷篱笆。 }
    - speaker: mia
      text: Soon his friend came by, eating an apple and laughing at him.
      translations: { zh: 不久，他的朋友啃着苹果走过来，还笑话他。 }
    - speaker: sam
      text: What do you call work? This suits me just fine.
      translations: { zh: 什么叫干活？这事正合我意。 }
    - speaker: sam
      text: Does a boy get a chance to paint a fence every day?
      translations: { zh: 难道男孩子天天都有机会刷篱笆吗？ }
    - speaker: mia
      text: That put the thing in a new light.
      translations: { zh: 这么一说，这件事就不一样了。 }
    - speaker: mia
      text: The friend begged to try, and offered his apple for a turn.
      translations: { zh: 朋友央求着要试试，还愿意拿苹果来换。 }
    - speaker: sam
      text: Well, all right, but you have to be very careful.
      translations: { zh: 那好吧，不过你可得非常小心。 }
    - speaker: mia
      text: By the afternoon, the fence had three coats of paint.
      translations: { zh: 到了下午，篱笆已经刷了三遍。 }
    - speaker: mia
      text: Tom had discovered that people want whatever is hard to get.
      translations: { zh: 汤姆发现，越难得到的东西，人们越想要。 }

- slug: little-word-get
  title: The Little Word Get
  titleTranslations: { zh: 小词 get }
  level: A1
  theme: vocabulary
  lines:
    - speaker: lin
      text: One little word can do a lot of work.
      translations: { zh: 一个小词可以有很多用处。 }
    - speaker: lin
      text: In the morning, I get up.
      translations: { zh: 早上，我起床（get up）。 }
    - speaker: ben
      text: Then I get on the bus.
      translations: { zh: 然后我上公交车（get on）。 }
    - speaker: lin
      text: I get to work at nine.
      translations: { zh: 我九点到公司（get to）。 }
    - speaker: ben
      text: At ten, I get hungry.
      translations: { zh: 十点，我饿了（get hungry）。 }
    - speaker: lin
      text: So we go out and get some food.
      translations: { zh: 于是我们出去买点吃的（get some food）。 }
    - speaker: ben
      text: At night, I get home and get into bed.
      translations: { zh: 晚上，我到家（get home），上床睡觉。 }
    - speaker: lin
      text: It can also mean understand. Do you get it?
      translations: { zh: 它还可以表示“明白”。你明白了吗？ }
    - speaker: ben
      text: Yes, I get it!
      translations: { zh: 是的，我明白了！ }
      expression: happy

- slug: tasty-idioms
  title: A Piece of Cake
  titleTranslations: { zh: 好吃的习语 }
  level: B1
  theme: vocabulary
  lines:
    - speaker: noor
      text: Americans talk about food even when they aren't eating.
      translations: { zh: 美国人不吃东西的时候，嘴里也离不开食物。 }
    - speaker: noor
      text: If a job is easy, we call it a piece of cake.
      translations: { zh: 如果一件事很容易，我们就说它是“一块蛋糕”。 }
    - speaker: sam
      text: What if I tell a secret by accident?
      translations: { zh: 那要是我不小心说漏了秘密呢？ }
    - speaker: noor
      text: Then you spill the beans.
      translations: { zh: 那你就是“把豆子洒了”。 }
    - speaker: sam
      text: And if I watch television all weekend?
      translations: { zh: 要是我整个周末都在看电视呢？ }
    - speaker: noor
      text: You become a couch potato.
      translations: { zh: 你就成了“沙发土豆”。 }
    - speaker: noor
      text: And the most important person in a company is the big cheese.
      translations: { zh: 公司里最重要的人物，叫“大奶酪”。 }
    - speaker: sam
      text: That's a lot of food for thought.
      translations: { zh: 这可真是不少“精神食粮”。 }
      expression: happy

- slug: ordering-breakfast
  title: Twenty Questions for Breakfast
  titleTranslations: { zh: 点一份早餐 }
  level: A2
  theme: dailyLife
  ambience: cafe
  lines:
    - speaker: rosa
      text: Good morning! Are you ready to order?
      translations: { zh: 早上好！可以点餐了吗？ }
      expression: happy
    - speaker: kai
      text: Yes, I'd like eggs and toast, please.
      translations: { zh: 可以，我要鸡蛋和吐司。 }
    - speaker: rosa
      text: Do you want the eggs fried, boiled, or scrambled?
      translations: { zh: 鸡蛋要煎的、煮的，还是炒的？ }
    - speaker: kai
      text: I'll have them fried, thank you.
      translations: { zh: 要煎的，谢谢。 }
    - speaker: rosa
      text: White bread or wheat? Butter or jam?
      translations: { zh: 白面包还是全麦面包？黄油还是果酱？ }
    - speaker: kai
      text: I didn't know there would be a test.
      translations: { zh: 我不知道吃早饭还要考试。 }
      expression: worried
    - speaker: rosa
      text: You're doing fine. Only nine more questions.
      translations: { zh: 你答得不错。只剩九道题了。 }
    - speaker: kai
      text: Could you bring me some coffee first?
      translations: { zh: 能先给我来点咖啡吗？ }
    - speaker: rosa
      text: Of course. Small, medium, or large?
      translations: { zh: 当然。小杯、中杯还是大杯？ }
      expression: happy

- slug: apartment-tour
  title: The Apartment Tour
  titleTranslations: { zh: 看房 }
  level: B1
  theme: dailyLife
  ambience: street
  lines:
    - speaker: leo
      text: This is the living room, the bedroom, and the kitchen.
      translations: { zh: 这里是客厅、卧室兼厨房。 }
      expression: happy
    - speaker: aya
      text: It looked a lot bigger in the pictures.
      translations: { zh: 照片上看起来大多了。 }
    - speaker: leo
      text: You can make breakfast without getting out of bed.
      translations: { zh: 您不用下床就能做早饭。 }
    - speaker: aya
      text: The ad said there was a view of the water.
      translations: { zh: 广告上说能看到水景。 }
    - speaker: leo
      text: There's a car wash right across the street.
      translations: { zh: 街对面就是一家洗车店。 }
    - speaker: aya
      text: How much is the rent, and does it include heat?
      translations: { zh: 房租多少？包含暖气费吗？ }
    - speaker: leo
      text: It's two thousand a month, plus three hundred for parking.
      translations: { zh: 每月两千，停车位另加三百。 }
    - speaker: aya
      text: How big is the parking space?
      translations: { zh: 停车位有多大？ }
    - speaker: leo
      text: It's a little bigger than the apartment.
      translations: { zh: 比这套公寓稍微大一点。 }
    - speaker: aya
      text: Perfect. I'll just take that.
      translations: { zh: 太好了。那我只租停车位。 }
      expression: happy

- slug: make-mistakes
  title: Go Make Mistakes
  titleTranslations: { zh: 去犯错吧 }
  level: B1
  theme: speeches
  lines:
    - speaker: noor
      text: Good morning, students, teachers, and very proud parents.
      translations: { zh: 各位同学、老师，还有满心骄傲的家长们，早上好。 }
    - speaker: noor
      text: When I moved to this country, I knew about twenty words.
      translations: { zh: 刚搬到这个国家时，我只会二十来个单词。 }
    - speaker: noor
      text: For a whole year, I said nothing and made no mistakes.
      translations: { zh: 整整一年，我什么都不说，也就没犯过错。 }
    - speaker: noor
      text: I also made no friends.
      translations: { zh: 我也没交到朋友。 }
    - speaker: noor
      text: Then one day at lunch, I asked for a bowl of soap.
      translations: { zh: 后来有一天吃午饭，我把“汤”说成了“肥皂”。 }
    - speaker: noor
      text: The girl behind me laughed, and then she sat down with me.
      translations: { zh: 身后的女孩笑了，然后坐到了我旁边。 }
    - speaker: noor
      text: She is still my best friend, and she is here today.
      translations: { zh: 她至今还是我最好的朋友，今天也在现场。 }
    - speaker: noor
      text: So don't wait until you are perfect to begin your life.
      translations: { zh: 所以，别等到完美了才开始你的人生。 }
    - speaker: noor
      text: Go out into the world, and order the soap!
      translations: { zh: 走向世界，去点那碗“肥皂”吧！ }
      expression: happy

# Abraham Lincoln, the Gettysburg Address (1863), abridged. Public domain.
- slug: gettysburg
  title: The Gettysburg Address
  titleTranslations: { zh: 葛底斯堡演说 }
  level: C1
  membersOnly: true
  theme: speeches
  lines:
    - speaker: otto
      text: Four score and seven years ago our fathers brought forth on this continent a new nation,
      translations: { zh: 八十七年前，我们的先辈在这片大陆上创立了一个新的国家， }
    - speaker: otto
      text: conceived in liberty, and dedicated to the proposition that all men are created equal.
      translations: { zh: 它孕育于自由之中，奉行人人生而平等的原则。 }
    - speaker: otto
      text: Now we are engaged in a great civil war.
      translations: { zh: 如今我们正在进行一场伟大的内战。 }
    - speaker: otto
      text: We are met on a great battlefield of that war.
      translations: { zh: 我们聚集在这场战争的一个伟大战场上。 }
    - speaker: otto
      text: The world will little note, nor long remember what we say here,
      translations: { zh: 世人不大会留意，也不会长久记得我们在这里说的话， }
    - speaker: otto
      text: but it can never forget what they did here.
      translations: { zh: 但永远不会忘记他们在这里做过的事。 }
    - speaker: otto
      text: We here highly resolve that these dead shall not have died in vain,
      translations: { zh: 我们在此下定决心，不让这些死者白白牺牲， }
    - speaker: otto
      text: that this nation, under God, shall have a new birth of freedom,
      translations: { zh: 要让这个国家在上帝的庇佑下获得自由的新生， }
    - speaker: otto
      text: and that government of the people, by the people, for the people, shall not perish from the earth.
      translations: { zh: 要让民有、民治、民享的政府永世长存。 }
