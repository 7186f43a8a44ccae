- slug: my-day
  title: My Day
  titleTranslations: { zh: 我的一天 }
  level: A1
  tags: [school, kids]
  background: livingRoom
  ambience: room
  cast: [aya]
  lines:
    - speaker: aya
      text: It's time to get up.
      translations: { zh: 该起床了。 }
      prop: clock
    - speaker: aya
      text: I go to school with my friend.
      translations: { zh: 我和朋友一起去上学。 }
      expression: happy
      prop: school
    - speaker: aya
      text: I come home and open a good book.
      translations: { zh: 我回到家，翻开一本好书。 }
      prop: book
    - speaker: aya
      text: Then I look up, and it's night!
      translations: { zh: 再一抬头，已经是夜里了！ }
      expression: surprised
      prop: moon

- slug: at-the-market
  title: At the Market
  titleTranslations: { zh: 逛市场 }
  level: A1
  tags: [shopping, food]
  background: market
  ambience: market
  cast: [kai, rosa]
  lines:
    - speaker: kai
      text: I need a big red apple.
      translations: { zh: 我要一个又大又红的苹果。 }
      prop: apple
    - speaker: rosa
      text: Take some bread, too. It's still warm.
      translations: { zh: 再拿点面包吧。还热着呢。 }
      expression: happy
      prop: bread
    - speaker: kai
      text: I don't know if I have the money.
      translations: { zh: 我不知道钱够不够。 }
      expression: worried
      prop: money
    - speaker: rosa
      text: Then help me with this box, and it's a gift.
      translations: { zh: 那你帮我搬这个箱子，面包就送你了。 }
      expression: happy
      prop: gift

- slug: where-is-it
  title: Where Is It?
  titleTranslations: { zh: 东西去哪了？ }
  level: A1
  tags: [family, conversation]
  background: cafe
  ambience: cafe
  cast: [mia, ben]
  lines:
    - speaker: ben
      text: I can't find my key.
      translations: { zh: 我找不到钥匙了。 }
      expression: worried
      prop: key
    - speaker: mia
      text: Did you leave it in the car?
      translations: { zh: 你是不是落在车里了？ }
      prop: car
    - speaker: ben
      text: Maybe. And now I can't see my phone.
      translations: { zh: 也许吧。现在我的手机也不见了。 }
      expression: worried
      prop: phone
    - speaker: mia
      text: Look, it's right there in your hand.
      translations: { zh: 看，就在你手里呢。 }
      expression: happy

- slug: see-the-world
  title: See the World
  titleTranslations: { zh: 去看世界 }
  level: A2
  tags: [travel, nature]
  background: beach
  ambience: beach
  cast: [noor, otto]
  lines:
    - speaker: noor
      text: This year I want to see the world.
      translations: { zh: 今年我想去看看世界。 }
      expression: happy
      prop: plane
    - speaker: otto
      text: The train is a great way to see a country.
      translations: { zh: 坐火车是游览一个国家的好办法。 }
      prop: train
    - speaker: noor
      text: My family says a boat is more fun.
      translations: { zh: 我家里人说坐船更好玩。 }
      prop: boat
    - speaker: otto
      text: For an old man, the best place is home.
      translations: { zh: 对老头子来说，最好的地方就是家。 }
      expression: happy
      prop: house
