import type { Article } from './article';

export const responseInhibition: Article = {
  id: 'response-inhibition',
  pillar: 'inhibition',
  title: { en: 'Why stopping is harder than going', zh: '为什么停下比出手更难' },
  summary: {
    en: 'Once a tap becomes routine, holding it back takes work.',
    zh: '点按一旦成了惯性，想收住就得费些力气。',
  },
  body: {
    en: `Tap, tap, tap, and then comes the one you were meant to leave alone. Often you know it is wrong before your finger has landed. Holding back an action that is already on its way is called response inhibition, and the go/no-go task is a classic way to study it.

## What research found

Doing nothing is not hard in itself. A 2018 study compared versions of the task and found that it calls for real stopping only when the pace is quick and the signals to stop are rare. Under those conditions you start preparing each tap in advance, so there is something to cancel.

Errors also depend on how you approach the task. In a 2012 study, people made fewer mistakes when they were asked to favour accuracy over speed. Some slips that look like inattention are really just hurry.

What about training? In a 2014 study of 122 adults, three weeks of inhibition practice that adapted to each person did no better than a version that did not adapt. The authors found no evidence that the underlying ability had been trained, or that the gains spread.

## What it does not show

Stopping a finger within a fraction of a second is a long way from resisting a snack, a purchase or a sharp reply. These studies do not show that practising one helps with the others. Your errors here are no verdict on your willpower.

## What the drill asks of you

In **Go/No-Go**, three signals in four call for a tap, and one in four asks you to keep still. The mix is deliberate: it builds the very habit that you then have to interrupt. Higher levels leave less time to respond, so you cannot simply wait until you are certain.

- Look for the quickest pace at which you can still stop.
- If you keep tapping on the stop signal, ease off slightly.
- Read speed and accuracy together. Faster with more errors may just be a different trade-off.`,
    zh: `点，点，点，接着来了一个不该点的。往往手指还没落下，你就知道错了，却已经收不住。把蓄势待发的动作拦下来，叫作“反应抑制”，而“该点就点、该停就停”的任务正是研究它的经典方法。

## 研究发现了什么

不动，本身并不难。2018 年的一项研究比较了这种任务的不同版本，发现只有节奏够快、停止信号又够少时，才真正需要“刹车”。因为这时你会提前为每一次点按做好准备，才有动作可以取消。

出错多少，也取决于你怎么做。2012 年的一项研究发现，要求参与者求准而不是求快，错误就减少了。有些失误看似走神，其实只是太着急。

那么训练有用吗？2014 年的一项研究有 122 名成年人参加。练习三周之后，难度随个人水平调整的训练，并不比难度不变的版本更有效。研究者没有找到抑制能力本身得到提升的证据，也没有看到进步延伸到别处。

## 哪些还不能下结论

在零点几秒内收住手指，和忍住一份零食、一次下单、一句气话，相去甚远。这些研究并未表明练好前者就有助于后者。在这里点错几次，也不代表你意志力差。

## 这项练习要你做什么

在**行止反应**中，四分之三的信号需要点按，四分之一要你按兵不动。这个比例是有意安排的：先让你形成惯性，再请你打断它。等级越高，留给反应的时间越短，没法一味等到十拿九稳再出手。

- 找到那个尽量快、又还收得住的节奏。
- 如果总在该停的时候点下去，就稍微放慢一点。
- 速度和正确率要一起看。更快却错得更多，可能只是取舍变了。`,
  },
  sources: [
    'Wessel, J. R. (2018). Prepotent motor activity and inhibitory control demands in different variants of the go/no-go paradigm. Psychophysiology, 55(3), e12871. doi:10.1111/psyp.12871',
    'Seli, P., Cheyne, J. A., & Smilek, D. (2012). Attention failures versus misplaced diligence: separating attention lapses from speed-accuracy trade-offs. Consciousness and Cognition, 21, 277–291. doi:10.1016/j.concog.2011.09.017',
    'Enge, S., et al. (2014). No evidence for true training and transfer effects after inhibitory control training in young healthy adults. Journal of Experimental Psychology: Learning, Memory, and Cognition. doi:10.1037/a0036165',
  ],
};
