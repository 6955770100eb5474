import type { Article } from './article';

export const vigilanceDecrement: Article = {
  id: 'vigilance-decrement',
  pillar: 'sustained',
  title: { en: 'Why attention fades as you wait', zh: '为什么等着等着就走神了' },
  summary: {
    en: 'Watching for a rare signal gets harder within minutes.',
    zh: '守候一个偶尔出现的信号，几分钟就会变得吃力。',
  },
  body: {
    en: `Waiting for something to happen sounds like the easiest job in the world. Yet the longer you watch, the more likely you are to be late when the moment comes, or to miss it altogether. Psychologists call this slide the vigilance decrement. It is an ordinary feature of attention, and no sign that you are lazy.

## What research found

In a study published in 1948, Norman Mackworth asked people to watch a clock hand as it ticked round. Now and then it made a double jump, and their only job was to report it. After half an hour they were missing more of the jumps than at the start.

The slide can begin much sooner. A 2019 study used a task in which one picture faded gradually into the next, so that people had to keep watching and responding. Performance fell within eight minutes.

## What it does not show

It is tempting to read a score on such a task as a measure of how attentive a person is. The 2019 study gives reason for caution: the scores were unrelated to differences between people in mindfulness or in lapses of attention.

Nor do these studies show that practice makes concentration last longer in a meeting, a lecture or a book. They describe what happens during one particular kind of task.

## What the drill asks of you

In **Vigilance control**, you wait for a signal and tap as soon as it appears. The wait changes every time, so you cannot fall into a rhythm, and a tap that comes too early counts as an error.

The drill follows your slower reactions: the time that nine in ten of your responses stay within. A drifting mind tends to show up there, even when your best times look the same.

- Keep your finger ready, and wait until you actually see the signal.
- When you notice that you have drifted, simply come back.
- Compare sessions of a similar length. Ten minutes asks more of you than three.`,
    zh: `盯着屏幕等一件事发生，听起来再轻松不过。可是等得越久，信号真来的时候，人就越容易慢半拍，甚至完全错过。心理学家把这种现象叫作“警觉衰减”。这是注意力本来的特点，并不说明你懒散。

## 研究发现了什么

在 1948 年发表的一项研究中，心理学家麦克沃思请人盯着一根一格一格走动的钟针。指针偶尔会一次跳两格，参与者要做的只是把它报告出来。半小时之后，他们漏掉的就比开始时多了。

下滑还可能来得更早。2019 年的一项研究让图片一张接一张地渐变，参与者得一直看、一直作答。不出八分钟，表现就有所下降。

## 哪些还不能下结论

我们很容易把这类成绩当成一个人“专不专心”的标尺。但在 2019 年的那项研究里，成绩高低与各人的正念水平、是否容易走神都没有关联。

这些研究也没有表明，练习之后，开会、听课或读书就能专注得更久。它们描述的，只是人在一类特定任务中的表现。

## 这项练习要你做什么

在**警觉控制**中，你要等待信号，一出现就点按。每次等待的长短都不一样，没有节奏可循，抢先点按也算错误。

这项练习关注的是你偏慢的那些反应：十次里有九次，你能在多长时间内点到。走神往往就体现在这里，哪怕最快的几次看不出变化。

- 手指做好准备，真正看到信号再点。
- 发觉走神了，把注意力带回来就好。
- 比较成绩时，选时长相近的几次。坚持十分钟本来就比三分钟难。`,
  },
  sources: [
    'Mackworth, N. H. (1948). The breakdown of vigilance during prolonged visual search. Quarterly Journal of Experimental Psychology, 1, 6–21.',
    'Jun, J., Remington, R. W., Koutstaal, W., & Jiang, Y. V. (2019). Characteristics of sustaining attention in a gradual-onset continuous performance task. Journal of Experimental Psychology: Human Perception and Performance, 386–401.',
  ],
};
