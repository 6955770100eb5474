import type { Article } from './article';

export const synapticPlasticity: Article = {
  id: 'synaptic-plasticity',
  pillar: 'memory',
  title: { en: 'How learning changes the brain', zh: '学习怎样改变大脑' },
  summary: {
    en: 'The brain changes with practice, in ways specific to the skill.',
    zh: '练习会改变大脑，但改变只针对所练的技能。',
  },
  body: {
    en: `Whenever you learn something, whether a tune, a route or a neighbour’s name, something in your brain has to change. This ability to change is called plasticity. It is real, it continues in adult life, and it is often oversold.

## What research found

Nerve cells pass signals to one another at junctions called synapses. In 1973, Tim Bliss and Terje Lømo reported that brief, repeated stimulation of a pathway in the rabbit brain made its later responses stronger. The effect appeared in 15 of 18 animals and lasted from half an hour to ten hours. It became a leading model of how experience might leave a trace.

Changes can be seen in people too. In a 2004 study, adults had brain scans before and after learning to juggle. Their grey matter changed, but only in areas that deal with visual motion, and the change was temporary.

A 2017 study put commercial brain training to the test. Among 128 young adults, ten weeks of it did no more than ordinary video games for cognitive scores, or for brain activity while making decisions.

## What it does not show

“It changes the brain” sounds impressive, but it is true of learning in general. The useful question is what you can do afterwards that you could not do before. The jugglers could juggle.

The rabbit experiment used electrical stimulation, and a brain scan cannot see single synapses. Neither tells us that a few minutes on a phone reshapes the brain for concentration. Nobody has studied what this app does to the brain.

## In your practice

Expect to get better at what you practise. The buttons become familiar, the rule takes less effort and you find small strategies of your own. That is real learning, and it can be satisfying in itself.

Expect a little rust after a long break, too. And if there is a particular skill that you want, such as a language or an instrument, give your time to that skill directly.`,
    zh: `无论是学会一段旋律、认得一条路，还是记住邻居的名字，大脑里总得有点什么发生变化。这种能够改变的特性叫作“可塑性”。它确实存在，成年之后也不会消失，只是常常被说得太神。

## 研究发现了什么

神经细胞之间传递信号的接点叫作突触。1973 年，布利斯和勒莫报告说，对兔脑中的一条通路施加短暂而重复的刺激，它此后的反应就会增强。18 只兔子中有 15 只出现了这种效应，持续半小时到十小时不等。后来，这成了解释经验如何留下痕迹的重要模型。

在人身上也能看到变化。2004 年的一项研究在成年人学习抛接球杂耍的前后扫描了他们的大脑，发现灰质有所改变，但仅限于处理视觉运动的区域，而且是暂时的。

2017 年的一项研究则检验了商业脑力训练。128 名年轻人参加了为期十周的实验，无论看认知测验的成绩，还是看做决定时的大脑活动，脑力训练都不比普通电子游戏更有效。

## 哪些还不能下结论

“能改变大脑”听起来了不起，其实凡是学习都如此。更该问的是：学过之后，你多会了什么？练抛接球的人，学会的就是抛接球。

兔子实验用的是电刺激，脑部扫描也看不到单个突触。两者都不能说明，每天用手机练几分钟就能把大脑改造得更专注。本应用对大脑有何影响，还没有人研究过。

## 练习时怎么做

可以期待的是：练什么，就更擅长什么。按键熟了，规则不费劲了，还摸索出了自己的小窍门。这是实实在在的学习，本身就有乐趣。

停了很久再练，有些手生也很自然。如果你想掌握的是某项具体的本领，比如一门外语或一件乐器，就把时间直接花在它上面。`,
  },
  sources: [
    'Bliss, T. V. P., & Lømo, T. (1973). Long-lasting potentiation of synaptic transmission in the dentate area of the anaesthetized rabbit following stimulation of the perforant path. Journal of Physiology, 232, 331–356.',
    'Draganski, B., Gaser, C., Busch, V., Schuierer, G., Bogdahn, U., & May, A. (2004). Neuroplasticity: changes in grey matter induced by training. Nature, 427, 311–312. doi:10.1038/427311a',
    'Kable, J. W., Caulfield, M. K., Falcone, M., et al. (2017). No effect of commercial cognitive training on brain activity, choice behavior, or cognitive performance. Journal of Neuroscience, 37(31), 7390–7402. doi:10.1523/JNEUROSCI.2832-16.2017',
  ],
};
