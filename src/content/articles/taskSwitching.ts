import type { Article } from './article';

export const taskSwitching: Article = {
  id: 'task-switching',
  pillar: 'inhibition',
  title: { en: 'The cost of changing tasks', zh: '切换任务的代价' },
  summary: {
    en: 'Each change of rule takes a moment, even when you see it coming.',
    zh: '每换一次规则都要花点时间，哪怕你早有准备。',
  },
  body: {
    en: `Sorting cards by colour is easy. So is sorting them by shape. But ask someone to hop between the two, and a hesitation appears at every change, as though the old rule had not quite let go. That extra moment is known as the switch cost.

## What research found

In a 2003 review, Stephen Monsell described a consistent pattern. Just after a switch, people are slower and usually make more errors than when they repeat the same task. Warning helps: with time to prepare, the cost shrinks. It does not disappear, though. Some of the adjustment seems to wait until the new task is in front of you.

Practice helps too. In a study published in 2020, students trained at switching for 21 days. Their costs fell, and mostly levelled off within the first four to six days. They also did better on a similar switching task.

## What it does not show

In that same study, the gains did not reach tests of memory, inhibition or intelligence. The students became better at switching of the kind they had practised.

Laboratory switches involve simple rules and last fractions of a second. They cannot tell you how many minutes a message costs you in the middle of writing a report, and they do not show that a drill will make you good at juggling several jobs at once.

## What the drill asks of you

In **Dimensional shifting**, a cue says Colour or Shape, and then a card appears for you to sort. Most cards would go one way by colour and the other way by shape, so the cue matters. At higher levels the card follows the cue more quickly, leaving less time to get ready.

- Read every cue, even after several of the same.
- Try saying the rule silently before the card arrives.
- Allow yourself a slightly slower answer after a change.

The switch cost in your result will jump about between sessions. And if your progress flattens after a quick start, that is just what happened to those students.`,
    zh: `按颜色给卡片分类很容易，按形状分也很容易。可要是两种规则来回换，每换一次，人就会迟疑一下，仿佛旧规则还没肯松手。多花的这一点时间，叫作“切换代价”。

## 研究发现了什么

心理学家蒙塞尔在 2003 年的综述中总结了一个稳定的规律：与重复同一任务相比，刚切换之后，人的反应更慢，通常也更容易出错。提前告知是有用的，有了准备时间，代价就会变小，但不会消失。有一部分调整，似乎非得等新任务摆到眼前才能完成。

练习也有用。2020 年发表的一项研究让学生做了 21 天的切换训练。他们的切换代价降低了，并且大多在头四到六天就趋于平稳。在另一项相似的切换任务上，他们也有进步。

## 哪些还不能下结论

在同一项研究中，记忆、抑制和智力测验的成绩都没有因此提高。学生们变得擅长的，是他们练过的那一类切换。

实验室里的切换，规则简单，耗时不到一秒。它无法告诉你写报告时被一条消息打断会损失几分钟，也不能说明做了练习就能一心多用。

## 这项练习要你做什么

在**规则切换**中，屏幕先提示“颜色”或“形状”，再出现一张卡片让你归类。多数卡片按颜色该归一边，按形状却该归另一边，所以一定要看提示。等级越高，卡片跟得越紧，留给你准备的时间就越少。

- 每次都看一眼提示，哪怕前几次都一样。
- 试着在卡片出现前默念一下规则。
- 规则刚换时，允许自己答得稍慢一点。

结果里的切换代价会忽高忽低。如果起初进步很快，随后停了下来，也不必灰心，研究里的那些学生也是这样。`,
  },
  sources: [
    'Monsell, S. (2003). Task switching. Trends in Cognitive Sciences, 7(3).',
    'Zhao, X., Wang, H., & Maes, J. H. R. (2020). Training and transfer effects of extensive task-switching training in students. Psychological Research, 84(2). doi:10.1007/s00426-018-1059-7',
  ],
};
