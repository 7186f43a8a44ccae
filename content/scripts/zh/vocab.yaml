- slug: eat-and-drink
  title: 吃什么，喝什么
  titleTranslations: { en: Food and Drink }
  level: A1
  tags: [food, kids]
  background: teahouse
  ambience: cafe
  cast: [noor, ben]
  lines:
    - speaker: noor
      text: 请坐，你想喝茶吗？
      translations: { en: Please sit down. Would you like some tea? }
      prop: tea
    - speaker: ben
      text: 谢谢，我想喝水。
      translations: { en: "Thank you, I'd like some water." }
      prop: water
    - speaker: noor
      text: 你喜欢吃苹果吗？
      translations: { en: Do you like apples? }
      prop: apple
    - speaker: ben
      text: 喜欢，我爱吃蛋糕上的水果。
      translations: { en: "Yes, I love fruit when it's on a cake." }
      expression: happy
      prop: cake

- slug: my-family
  title: 我的家
  titleTranslations: { en: My Family }
  level: A1
  tags: [family, kids]
  background: park
  ambience: park
  cast: [aya]
  lines:
    - speaker: aya
      text: 我家有三个人，住在北京。
      translations: { en: 'There are three of us, and we live in Beijing.' }
      prop: house
      readings: { 个: gè }
    - speaker: aya
      text: 爸爸是医生，他和妈妈都在医院工作。
      translations: { en: Dad is a doctor. He and Mum both work at the hospital. }
      expression: happy
      prop: photo
    - speaker: aya
      text: 我们的狗三岁了，名字叫大米。
      translations: { en: 'Our dog is three, and his name is Rice.' }
      prop: dog
    - speaker: aya
      text: 大家都听谁的？听这只猫的。
      translations: { en: And who do we all listen to? This cat. }
      expression: happy
      prop: cat

- slug: getting-there
  title: 怎么去
  titleTranslations: { en: Getting There }
  level: A1
  tags: [travel]
  background: station
  ambience: station
  cast: [kai, rosa]
  lines:
    - speaker: kai
      text: 你怎么去上海？坐飞机吗？
      translations: { en: How are you getting to Shanghai? By plane? }
      prop: plane
    - speaker: rosa
      text: 不，我坐今天下午的火车。
      translations: { en: "No, I'm taking this afternoon's train." }
      prop: train
    - speaker: kai
      text: 对不起，你的票是昨天的。
      translations: { en: "I'm sorry, your ticket is for yesterday." }
      expression: worried
      prop: ticket
    - speaker: rosa
      text: 请问，出租车在哪里？
      translations: { en: 'Excuse me, where are the taxis?' }
      expression: surprised
      prop: car

- slug: at-school
  title: 在学校
  titleTranslations: { en: At School }
  level: A1
  tags: [school, exams]
  background: classroom
  ambience: room
  cast: [leo]
  lines:
    - speaker: leo
      text: 现在是上午八点。
      translations: { en: It's eight in the morning. }
      prop: clock
    - speaker: leo
      text: 我和同学去学校学习汉语。
      translations: { en: My classmates and I go to school to study Chinese. }
      expression: happy
      prop: school
    - speaker: leo
      text: 他们都会读书，写字。
      translations: { en: They can all read and write. }
      prop: book
    - speaker: leo
      text: 我会用电脑看中国电影。
      translations: { en: I can watch Chinese films on the computer. }
      expression: happy
      prop: computer
