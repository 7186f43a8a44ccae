- slug: have-you-eaten
  title: 你吃饭了吗
  titleTranslations: { en: Have You Eaten? }
  level: A1
  tags: [family, food]
  background: livingRoom
  ambience: room
  cast: [rosa, kai]
  lines:
    - speaker: rosa
      text: 你回来了！吃饭了吗？
      translations: { en: You're back! Have you eaten? }
      expression: happy
    - speaker: kai
      text: 吃了，我吃了很多。
      translations: { en: 'Yes, I ate a lot.' }
      expression: happy
    - speaker: rosa
      text: 好，那再吃一点米饭。
      translations: { en: 'Good, then have a little more rice.' }
      prop: rice
    - speaker: kai
      text: 谢谢奶奶，我不能再吃了。
      translations: { en: "Thanks, Grandma, but I can't eat any more." }
      expression: worried
    - speaker: rosa
      text: 没关系，我只做了八个菜。
      translations: { en: That's all right. I only made eight dishes. }
      expression: happy
    - speaker: kai
      text: 我打电话叫朋友来。
      translations: { en: I'll phone my friends and get them over. }
      expression: worried
      prop: phone
      pauseMs: 500

- slug: small-change
  title: 一点小意见
  titleTranslations: { en: One Small Change }
  level: B2
  tags: [work, conversation]
  background: office
  ambience: office
  cast: [leo, aya]
  lines:
    - speaker: leo
      text: 客户对你的设计非常满意。
      translations: { en: The client is delighted with your design. }
      expression: happy
    - speaker: aya
      text: 太好了，我已经改了十八遍了。
      translations: { en: Wonderful. I've already revised it eighteen times. }
      expression: happy
      prop: computer
    - speaker: leo
      text: 他们只有一个小小的要求。
      translations: { en: They have just one tiny request. }
    - speaker: aya
      text: 该不会又要换颜色吧？
      translations: { en: Don't tell me they want to change the colour again. }
      expression: worried
    - speaker: leo
      text: 经过讨论，他们决定用第一版。
      translations: { en: "After some discussion, they've decided on the first version." }
      expression: worried
    - speaker: aya
      text: 其实我今天交的就是第一版。
      translations: { en: 'Actually, the first version is what I handed in today.' }
      expression: happy
      pauseMs: 500
