- slug: family-photo
  title: A Family Photo
  titleTranslations: { zh: 一张全家福 }
  level: A1
  tags: [family, kids]
  background: livingRoom
  ambience: room
  cast: [lin, leo]
  lines:
    - speaker: lin
      text: Look, this is my mother and my father.
      translations: { zh: 看，这是我妈妈和我爸爸。 }
      prop: photo
    - speaker: leo
      text: Is that your old house?
      translations: { zh: 那是你们以前的房子吗？ }
      prop: house
    - speaker: lin
      text: Yes, and this is my best friend.
      translations: { zh: 对，这是我最好的朋友。 }
      expression: happy
      prop: dog
    - speaker: leo
      text: I see the family has the same hair.
      translations: { zh: 看得出来，你们一家的发型都一样。 }
      expression: happy

- slug: breakfast-words
  title: Breakfast Time
  titleTranslations: { zh: 早餐时间 }
  level: A1
  tags: [food, kids]
  background: kitchen
  ambience: kitchen
  cast: [aya, ben]
  lines:
    - speaker: aya
      text: Do you want some bread?
      translations: { zh: 你想吃点面包吗？ }
      prop: bread
    - speaker: ben
      text: Yes, and I would like an egg.
      translations: { zh: 想，我还想要一个鸡蛋。 }
      expression: happy
      prop: egg
    - speaker: aya
      text: The water is hot, so I can make tea.
      translations: { zh: 水开了，我可以泡茶了。 }
      prop: tea
    - speaker: ben
      text: Good. Now we just need a little cake.
      translations: { zh: 好。现在就差一小块蛋糕了。 }
      expression: happy
      prop: cake

- slug: four-seasons
  title: Four Seasons in a Day
  titleTranslations: { zh: 一天过四季 }
  level: A1
  tags: [nature, travel]
  background: park
  ambience: park
  cast: [sam]
  lines:
    - speaker: sam
      text: The day will start with sun.
      translations: { zh: 今天一开始是晴天。 }
      expression: happy
      prop: sun
    - speaker: sam
      text: Then it will start to rain.
      translations: { zh: 然后就要下雨。 }
      expression: worried
      prop: rain
    - speaker: sam
      text: Take an umbrella when you go to work.
      translations: { zh: 去上班的时候带把伞。 }
      prop: umbrella
    - speaker: sam
      text: The best weather will be at night.
      translations: { zh: 最好的天气在夜里。 }
      expression: happy
      prop: moon

- slug: ready-to-go
  title: Ready to Go
  titleTranslations: { zh: 准备出发 }
  level: A2
  tags: [travel, shopping]
  background: airport
  ambience: station
  cast: [noor, otto]
  lines:
    - speaker: noor
      text: Please show me your ticket.
      translations: { zh: 请出示您的机票。 }
      prop: ticket
    - speaker: otto
      text: I put it in a safe place, in my case.
      translations: { zh: 我把它放在安全的地方了，在我的箱子里。 }
      expression: happy
      prop: suitcase
    - speaker: noor
      text: And where did you leave your case?
      translations: { zh: 那您把箱子放在哪里了？ }
      expression: puzzled
    - speaker: otto
      text: I believe it's still on the train.
      translations: { zh: 我想它还在火车上。 }
      expression: worried
      prop: train
      pauseMs: 500
