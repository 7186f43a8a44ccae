- slug: my-homework
  title: Where Is Your Homework?
  titleTranslations: { zh: 你的作业呢？ }
  level: A1
  tags: [school, kids, conversation]
  background: classroom
  ambience: room
  cast: [noor, sam]
  lines:
    - speaker: noor
      text: Good morning. Where is your homework?
      translations: { zh: 早上好。你的作业呢？ }
    - speaker: sam
      text: I'm sorry. My dog ate it.
      translations: { zh: 对不起。被我的狗吃了。 }
      expression: worried
      prop: dog
    - speaker: noor
      text: But you write it on a computer.
      translations: { zh: 可你是在电脑上写作业的。 }
      expression: puzzled
      prop: computer
    - speaker: sam
      text: He is a very big dog.
      translations: { zh: 他是一只很大的狗。 }
      pauseMs: 500
    - speaker: noor
      text: I think I will call your mother.
      translations: { zh: 我想我得给你妈妈打个电话。 }
      prop: phone
    - speaker: sam
      text: Wait! He ate the phone, too.
      translations: { zh: 等等！他把电话也吃了。 }
      expression: surprised

- slug: greatest-weakness
  title: Your Greatest Weakness
  titleTranslations: { zh: 你最大的缺点 }
  level: B1
  tags: [work, exams, conversation]
  background: library
  ambience: room
  cast: [otto, mia]
  lines:
    - speaker: otto
      text: Why do you want a job at the library?
      translations: { zh: 你为什么想来图书馆工作？ }
    - speaker: mia
      text: I believe the right book can change your life.
      translations: { zh: 我相信，一本合适的书能改变人生。 }
      expression: happy
      prop: book
    - speaker: otto
      text: Good answer. What is your greatest weakness?
      translations: { zh: 答得好。你最大的缺点是什么？ }
    - speaker: mia
      text: I always tell people how the story ends.
      translations: { zh: 我总是把故事的结局告诉别人。 }
      expression: worried
    - speaker: otto
      text: That's not so bad. I just started this mystery.
      translations: { zh: 那不算什么。我刚开始看这本推理小说。 }
      expression: happy
    - speaker: mia
      text: You'll love it. The doctor did it.
      translations: { zh: 您一定会喜欢的。凶手是医生。 }
      expression: happy
      pauseMs: 500
