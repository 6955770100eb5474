import type { Article } from './article';

export const workingMemory: Article = {
  id: 'working-memory',
  pillar: 'memory',
  title: { en: 'How much you can hold in mind', zh: '脑子里一次能装多少' },
  summary: {
    en: 'Working memory is small for everyone: about three to five items.',
    zh: '人人的工作记忆都不大，一次大约三到五项。',
  },
  body: {
    en: `You read a six-digit code, turn to type it in, and someone asks you a question. The code is gone. It was in working memory, the small store that holds information for the few seconds in which you are using it.

## What research found

In 2001, Nelson Cowan reviewed many kinds of experiment and concluded that people hold about three to five items at once. We often seem to manage more because we repeat things to ourselves or group them. Six digits become two sets of three.

Memory for places is often studied with the Corsi task, in which you watch blocks being tapped and then repeat the order. In one study, 70 healthy adults managed about six blocks on average, with plenty of variation between them.

Can the limit be stretched? A 2008 study drew wide attention by reporting that practice on a task called n-back raised reasoning scores. Later reviews were much less encouraging. One, covering 33 trials, found moderate gains on other n-back tasks and very small gains on anything else. Another, covering 87 publications, found no advantage in reasoning over comparison groups given a different activity.

## What it does not show

A longer sequence does not necessarily mean a bigger memory. You may have found a better way to group the items, which is a real skill but a narrow one. The average of six is no pass mark, either: blocks on a table and lights on a phone are different tasks.

## What the drills ask of you

- **Spatial span** lights up blocks one by one for you to repeat. Try seeing them as a path, or as two or three short ones.
- **Reverse spatial span** asks for the same path from its end back to its start.
- **Dual n-back** shows a stream of positions and letters. You decide whether each matches the one a set number of steps ago, so you must keep letting old items go.

Two steps back is already demanding. When you lose the thread, start afresh from the next item.`,
    zh: `刚看完六位验证码，正要输入，旁边有人问了句话，数字就没了。它刚才待的地方叫作“工作记忆”：一块很小的空间，在你要用某条信息的那几秒里把它暂时留住。

## 研究发现了什么

2001 年，心理学家考恩综合多类实验后认为，人一次大约只能记住三到五项内容。我们平时好像记得更多，是因为会默念，或者会分组，比如把六位数字拆成两组三位数。

研究位置记忆常用科西积木任务：看别人依次点几块积木，再照着顺序点一遍。在一项研究中，70 名健康成年人平均能记住六块左右，人与人之间差别不小。

这个上限能撑大吗？2008 年的一项研究报告说，练习 N-back 任务提高了推理成绩，一时备受关注。后来的综述却远没有这么乐观。一篇汇总了 33 项试验，发现在其他 N-back 任务上有中等程度的进步，此外的进步都非常小。另一篇涵盖 87 篇论文，发现与从事其他活动的对照组相比，受训者在推理上并无优势。

## 哪些还不能下结论

记住的序列变长了，未必是记忆容量变大了。你也许只是找到了更好的分组办法，这是真本事，只是适用的范围很窄。“平均六块”也不是及格线，桌上的积木和手机上的亮块毕竟不是同一种任务。

## 这些练习要你做什么

- **空间广度**：方块逐个亮起，你照顺序点出来。可以试着把它们连成一条路线，或分成两三小段。
- **逆序空间广度**：同样是记路线，但要从终点倒着点回起点。
- **双重 N-back**：位置和字母不断出现，你要分别判断它们是否与前面第 N 个相同，因此得一边记新的，一边丢旧的。

往前记两步就已经很不容易。跟丢了，就从下一个重新记起。`,
  },
  sources: [
    'Cowan, N. (2001). The magical number 4 in short-term memory: a reconsideration of mental storage capacity. Behavioral and Brain Sciences, 24, 87–185. doi:10.1017/S0140525X01003922',
    'Kessels, R. P. C., van Zandvoort, M. J. E., Postma, A., Kappelle, L. J., & de Haan, E. H. F. (2000). The Corsi Block-Tapping Task: standardization and normative data. Applied Neuropsychology, 7(4), 252–258.',
    'Jaeggi, S. M., Buschkuehl, M., Jonides, J., & Perrig, W. J. (2008). Improving fluid intelligence with training on working memory. Proceedings of the National Academy of Sciences.',
    'Soveri, A., Antfolk, J., Karlsson, L., Salo, B., & Laine, M. (2017). Working memory training revisited: a multi-level meta-analysis of n-back training studies. Psychonomic Bulletin & Review. doi:10.3758/s13423-016-1217-0',
    'Melby-Lervåg, M., Redick, T. S., & Hulme, C. (2016). Working memory training does not improve performance on measures of intelligence or other measures of “far transfer”. Perspectives on Psychological Science, 11(4), 512–534. doi:10.1177/1745691616635612',
  ],
};
