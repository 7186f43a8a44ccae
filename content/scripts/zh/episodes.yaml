- slug: panda-hero
  title: 熊猫大侠
  titleTranslations: { en: Panda the Hero }
  level: A1
  theme: anime
  ambience: wind
  lines:
    - speaker: aya
      text: 熊猫大侠，不好了，坏人来了！
      translations: { en: "Master Panda, it's terrible! The villains are here!" }
    - speaker: ben
      text: 他们有几个人？
      translations: { en: How many of them are there? }
      readings: { 个: gè }
    - speaker: aya
      text: 有一百个，都在山下。
      translations: { en: 'A hundred, all at the foot of the mountain.' }
    - speaker: ben
      text: 现在是中午，我要睡觉。
      translations: { en: It's noon. I'm going to sleep. }
    - speaker: aya
      text: 他们说，要你的钱。
      translations: { en: They say they want your money. }
    - speaker: ben
      text: 没关系，我没有钱。
      translations: { en: That's all right. I have no money. }
    - speaker: aya
      text: 他们还在吃你的竹子。
      translations: { en: They're also eating your bamboo. }
    - speaker: ben
      text: 什么？我现在就去！
      translations: { en: What? I'm going right now! }
      expression: angry
    - speaker: aya
      text: 大家快看，熊猫会飞！
      translations: { en: 'Look, everyone, the panda can fly!' }
      expression: happy

- slug: little-dragon
  title: 小龙学下雨
  titleTranslations: { en: The Little Dragon Learns to Rain }
  level: B1
  membersOnly: true
  theme: anime
  ambience: rain
  lines:
    - speaker: otto
      text: 孩子，今天第一次由你来下雨。
      translations:
        en: My child, today you are in charge of the rain for the first time.
    - speaker: mia
      text: 放心吧，爷爷，我都准备好了。
      translations: { en: "Don't worry, Grandpa. I'm all ready." }
    - speaker: otto
      text: 记住，东边的村子只需要一场小雨。
      translations: { en: 'Remember, the village in the east needs only a light shower.' }
      readings: { 场: cháng }
    - speaker: mia
      text: 糟糕，我的鼻子突然有点痒。
      translations: { en: 'Oh no, my nose suddenly tickles.' }
    - speaker: otto
      text: 千万要忍住，别对着下面！
      translations: { en: "Hold it in, whatever you do, and don't face down!" }
      readings: { 别: bié }
    - speaker: mia
      text: 对不起，我好像把雨变成雪了。
      translations: { en: 'Sorry, I seem to have turned the rain into snow.' }
    - speaker: otto
      text: 现在可是夏天，大家一定很生气。
      translations: { en: But it's summer. Everyone must be furious. }
    - speaker: mia
      text: 可是您看，孩子们都在堆雪人呢。
      translations: { en: 'But look, the children are all building snowmen.' }
    - speaker: otto
      text: 如果有人问，就说是我教你的。
      translations: { en: 'If anyone asks, say that I taught you.' }
      readings: { 教: jiāo }

# Li Bai, "Quiet Night Thought", and Meng Haoran, "Spring Dawn" (8th century). Public domain.
- slug: tang-poems
  title: 唐诗两首
  titleTranslations: { en: Two Tang Poems }
  level: B1
  theme: literature
  ambience: night
  lines:
    - speaker: ben
      text: 床前明月光，
      translations: { en: 'Bright moonlight lies before my bed,' }
      readings: { 明月: míng yuè }
    - speaker: ben
      text: 疑是地上霜。
      translations: { en: and I take it for frost on the ground. }
    - speaker: ben
      text: 举头望明月，
      translations: { en: 'I raise my head to gaze at the moon,' }
    - speaker: ben
      text: 低头思故乡。
      translations: { en: then lower it and think of home. }
    - speaker: otto
      text: 春眠不觉晓，
      translations: { en: 'Asleep in spring, I did not notice the dawn;' }
      pauseMs: 500
    - speaker: otto
      text: 处处闻啼鸟。
      translations: { en: everywhere I hear the birds sing. }
    - speaker: otto
      text: 夜来风雨声，
      translations: { en: In the night came the sound of wind and rain; }
    - speaker: otto
      text: 花落知多少。
      translations: { en: who knows how many blossoms fell? }
      readings: { 多少: duō shǎo }

# Retold from the Han Feizi (3rd century BC). Public domain.
- slug: waiting-for-a-rabbit
  title: 守株待兔
  titleTranslations: { en: Waiting for a Rabbit }
  level: A2
  theme: literature
  ambience: park
  lines:
    - speaker: rosa
      text: 很久以前，有一个人在田里工作。
      translations: { en: 'Long ago, a man was working in his field.' }
      readings: { 个: gè }
    - speaker: rosa
      text: 突然，一只兔子跑了过来。
      translations: { en: Suddenly a rabbit came running by. }
    - speaker: rosa
      text: 它跑得太快，撞在树上死了。
      translations: { en: It ran so fast that it hit a tree and died. }
    - speaker: rosa
      text: 那个人很开心，把兔子带回了家。
      translations: { en: The man was delighted and took the rabbit home. }
    - speaker: rosa
      text: 他想，以后不用再工作了。
      translations: { en: He thought he would never have to work again. }
    - speaker: rosa
      text: 他每天坐在树下，等下一只兔子。
      translations: { en: 'Every day he sat under the tree, waiting for the next rabbit.' }
    - speaker: rosa
      text: 可是，兔子再也没有来。
      translations: { en: But no rabbit ever came again. }
    - speaker: rosa
      text: 他的田里长满了草。
      translations: { en: His field filled up with weeds. }
      readings: { 长: zhǎng }

- slug: buy-or-sell
  title: 买还是卖
  titleTranslations: { en: Buying or Selling? }
  level: A1
  theme: vocabulary
  lines:
    - speaker: lin
      text: 今天我们学两个字，买和卖。
      translations: { en: 'Today we learn two characters, "buy" and "sell".' }
    - speaker: lin
      text: 买读第三声，卖读第四声。
      translations: { en: '"Buy" has the third tone, and "sell" has the fourth.' }
      readings: { 第四: dì sì }
    - speaker: sam
      text: 我会了，我想卖你的电脑。
      translations: { en: I've got it. I want to sell your computer. }
    - speaker: lin
      text: 你不能卖，那是我的电脑。
      translations: { en: You can't sell it. That's my computer. }
    - speaker: sam
      text: 对不起，我想买你的电脑。
      translations: { en: 'Sorry, I want to buy your computer.' }
    - speaker: lin
      text: 很好，这次你说对了。
      translations: { en: Very good. This time you said it right. }
      readings: { 对: duì }
    - speaker: sam
      text: 谢谢老师，再见！
      translations: { en: 'Thank you, teacher. Goodbye!' }
    - speaker: lin
      text: 不客气，五千块。
      translations: { en: You're welcome. That's five thousand yuan. }
      expression: happy

- slug: electric-words
  title: 带电的词
  titleTranslations: { en: Electric Words }
  level: A2
  theme: vocabulary
  lines:
    - speaker: noor
      text: 认识一个电字，就能学会很多词。
      translations:
        en: Know the character for electricity, and you can learn many words.
    - speaker: noor
      text: 用电说话，就是电话。
      translations: { en: Electric speech is a telephone. }
    - speaker: leo
      text: 用电的大脑，就是电脑。
      translations: { en: An electric brain is a computer. }
    - speaker: noor
      text: 对，那用电的影子呢？
      translations: { en: Right. And electric shadows? }
    - speaker: leo
      text: 我知道，是电影！
      translations: { en: "I know, that's a film!" }
    - speaker: noor
      text: 用电的楼梯，就是电梯。
      translations: { en: Electric stairs are a lift. }
    - speaker: leo
      text: 我每天都要用电，所以我是电人。
      translations: { en: "I use electricity every day, so I'm an electric person." }
    - speaker: noor
      text: 不，你只是太爱玩手机了。
      translations: { en: 'No, you just love your phone too much.' }
      expression: happy

- slug: anything-is-fine
  title: 随便
  titleTranslations: { en: Anything Is Fine }
  level: A2
  theme: dailyLife
  ambience: street
  lines:
    - speaker: kai
      text: 今天晚上你想吃什么？
      translations: { en: What do you want to eat tonight? }
    - speaker: mia
      text: 随便，我吃什么都可以。
      translations: { en: Whatever. Anything is fine with me. }
    - speaker: kai
      text: 那我们去吃火锅吧。
      translations: { en: Then let's have hotpot. }
    - speaker: mia
      text: 天气太热了，不想吃火锅。
      translations: { en: It's too hot. I don't feel like hotpot. }
    - speaker: kai
      text: 前面那家的饺子怎么样？
      translations: { en: How about the dumplings at that place up ahead? }
    - speaker: mia
      text: 昨天刚吃过饺子。
      translations: { en: I had dumplings only yesterday. }
    - speaker: kai
      text: 那吃鱼还是吃面条？
      translations: { en: 'Fish or noodles, then?' }
    - speaker: mia
      text: 鱼太贵，面馆太远。
      translations: { en: 'Fish is too expensive, and the noodle shop is too far.' }
    - speaker: kai
      text: 你到底想吃什么？
      translations: { en: So what on earth do you want to eat? }
    - speaker: mia
      text: 我说了，随便。
      translations: { en: I told you. Whatever. }
      expression: happy

- slug: which-gate
  title: 你在哪里
  titleTranslations: { en: Where Are You? }
  level: A1
  theme: dailyLife
  ambience: street
  lines:
    - speaker: ben
      text: 你好，你的饭到了。
      translations: { en: 'Hello, your food is here.' }
    - speaker: aya
      text: 谢谢，你现在在哪里？
      translations: { en: Thank you. Where are you now? }
    - speaker: ben
      text: 我在商店前面，医院后面。
      translations: { en: I'm in front of the shop and behind the hospital. }
    - speaker: aya
      text: 我也在这里，没看见你。
      translations: { en: "I'm here too, and I can't see you." }
    - speaker: ben
      text: 我的衣服是黄色的。
      translations: { en: My clothes are yellow. }
    - speaker: aya
      text: 这里有九个人，衣服都是黄色的。
      translations: { en: 'There are nine people here, all dressed in yellow.' }
      readings: { 个: gè }
    - speaker: ben
      text: 我是在打电话的那个。
      translations: { en: I'm the one on the phone. }
    - speaker: aya
      text: 先生，他们都在打电话。
      translations: { en: 'Sir, they are all on the phone.' }

- slug: my-chinese
  title: 我学汉语
  titleTranslations: { en: Learning Chinese }
  level: A2
  theme: speeches
  lines:
    - speaker: sam
      text: 大家好，我来中国一年了。
      translations: { en: 'Hello, everyone. I have been in China for a year.' }
    - speaker: sam
      text: 刚来的时候，我只会说你好。
      translations: { en: 'When I arrived, I could only say hello.' }
    - speaker: sam
      text: 有一次，我去饭馆吃水饺。
      translations: { en: 'Once I went to a restaurant for dumplings, "shuǐjiǎo".' }
      readings: { 水饺: shuǐ jiǎo }
    - speaker: sam
      text: 我对老板说，我要睡觉。
      translations: { en: 'I told the owner that I wanted to sleep, "shuìjiào".' }
    - speaker: sam
      text: 老板笑了，给了我一杯咖啡。
      translations: { en: The owner laughed and gave me a cup of coffee. }
    - speaker: sam
      text: 后来，他每天教我说汉语。
      translations: { en: 'After that, he taught me Chinese every day.' }
      readings: { 教: jiāo }
    - speaker: sam
      text: 现在，他是我最好的朋友。
      translations: { en: Now he is my best friend. }
    - speaker: sam
      text: 所以，不要怕说错。谢谢大家！
      translations: { en: "So don't be afraid of saying it wrong. Thank you, everyone!" }

- slug: like-bamboo
  title: 像竹子一样
  titleTranslations: { en: Like Bamboo }
  level: B2
  membersOnly: true
  theme: speeches
  lines:
    - speaker: rosa
      text: 各位同学，祝贺你们顺利毕业。
      translations: { en: 'Students, congratulations on your graduation.' }
    - speaker: rosa
      text: 我年轻时，在院子里种过一棵竹子。
      translations: { en: 'When I was young, I planted a bamboo in my yard.' }
      readings: { 种: zhòng }
    - speaker: rosa
      text: 整整三年，它几乎没有任何变化。
      translations: { en: For three whole years it hardly changed at all. }
    - speaker: rosa
      text: 我甚至怀疑自己买的是一根筷子。
      translations: { en: I even suspected that I had bought a chopstick. }
    - speaker: rosa
      text: 没想到第四年，新竹子超过了屋顶。
      translations: { en: 'Then in the fourth year, the new shoots rose above the roof.' }
    - speaker: rosa
      text: 原来那三年，它一直在土里扎根。
      translations: { en: 'All those three years, it had been putting down roots.' }
    - speaker: rosa
      text: 将来，你们的努力也许暂时看不到结果。
      translations: { en: 'In the future, your efforts may show no results for a while.' }
    - speaker: rosa
      text: 请不要灰心，也不要急着和别人比较。
      translations:
        en: Do not lose heart, and do not rush to compare yourselves with others.
    - speaker: rosa
      text: 把根扎深，春天自然会来。
      translations: { en: 'Send your roots deep, and spring will come by itself.' }
