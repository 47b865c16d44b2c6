id: judgment-reading-cases
areaId: judgment
title: Reading and briefing cases
order: 2
isPremium: true
keyRules:
  - >-
    A case's holding is its answer to the question that the court had to decide, and other statements
    are dicta.
  - Only reasoning that a majority of the court joins speaks for the court.
  - Headnotes and the syllabus are reading aids and are not part of the opinion.
  - >-
    The stage of the case determines what a ruling means, so read the procedural history first.
  - >-
    A case brief records the facts, history, issue, holding, reasoning and disposition in the
    reader's own words.
items:
  - id: judgment-reading-cases-holding
    kind: term
    prompt: Holding
    answer: A court's answer to the legal question that it had to decide on the facts before it.
    explanation: It is the part of a decision that later courts must follow.
    authority: Standard legal analysis
  - id: judgment-reading-cases-dictum
    kind: term
    prompt: Obiter dictum
    answer: A statement in an opinion that was not needed to decide the case.
    explanation: It may persuade a later court but does not bind it.
    authority: Standard legal analysis
  - id: judgment-reading-cases-case-brief
    kind: term
    prompt: Case brief
    answer: A reader's structured summary of a single court decision.
    explanation: It is a study tool, unlike the argument that a party files with a court.
    authority: Standard legal analysis
  - id: judgment-reading-cases-procedural-history
    kind: term
    prompt: Procedural history
    answer: The account of a lawsuit's path through the courts before the present decision.
    explanation: It tells who sued, how each court ruled and who appealed.
    authority: Standard legal analysis
  - id: judgment-reading-cases-disposition
    kind: term
    prompt: Disposition
    answer: >-
      The action that a court takes at the end of its opinion, such as affirming or reversing.
    explanation: It gives the result for the parties without stating any rule.
    authority: Standard legal analysis
  - id: judgment-reading-cases-concurrence
    kind: term
    prompt: Concurring opinion
    answer: A judge's separate writing that agrees with the result.
    explanation: It may add a point or reach the result by another route.
    authority: Standard legal analysis
  - id: judgment-reading-cases-dissent
    kind: term
    prompt: Dissenting opinion
    answer: A judge's separate writing that disagrees with the result.
    explanation: It is not law, but it often reveals the weak points of the majority's view.
    authority: Standard legal analysis
  - id: judgment-reading-cases-plurality
    kind: term
    prompt: Plurality opinion
    answer: The writing joined by the most judges on the winning side when none has a majority.
    explanation: Its reasoning carries less weight than a majority's.
    authority: Standard legal analysis
  - id: judgment-reading-cases-per-curiam
    kind: term
    prompt: Per curiam opinion
    answer: A decision issued in the name of the whole court, with no identified author.
    explanation: It is often short but can still be precedent.
    authority: Standard legal analysis
  - id: judgment-reading-cases-on-all-fours
    kind: term
    prompt: On all fours
    answer: >-
      Describes a precedent that matches the present case in every material fact and issue.
    explanation: Such a case leaves the other side little room to distinguish it.
    authority: Standard legal analysis
  - id: judgment-reading-cases-appellee-label
    kind: tf
    prompt: >-
      When an opinion refers to "the appellee," it means the party who was the defendant at trial.
    answer: false
    explanation: >-
      The appellee is the party against whom the appeal is taken, who may have been the plaintiff
      or the defendant. The procedural history shows each party's role below.
    authority: Standard legal analysis
  - id: judgment-reading-cases-implicit-rule
    kind: tf
    prompt: >-
      A court's holding may have to be inferred because the opinion never states it in one sentence.
    answer: true
    explanation: >-
      Not every opinion says "we hold." The reader works it out from the issue, the facts and
      the result.
    authority: Standard legal analysis
  - id: judgment-reading-cases-several-holdings
    kind: tf
    prompt: One opinion can contain several holdings.
    answer: true
    explanation: >-
      A court that resolves several issues has a holding on each. A brief should pair each issue
      with its answer.
    authority: Standard legal analysis
  - id: judgment-reading-cases-affirming-reasons
    kind: tf
    prompt: >-
      When an appellate court affirms a judgment, it necessarily adopts the trial court's reasoning.
    answer: false
    explanation: >-
      A court may affirm on a different ground that the record supports. Only its own opinion
      shows what it approved.
    authority: Standard appellate practice
  - id: judgment-reading-cases-broad-or-narrow
    kind: tf
    prompt: >-
      Opposing advocates may fairly describe the same holding at different levels of generality.
    answer: true
    explanation: >-
      One side ties it closely to its facts, and the other draws a wider principle. Neither may
      misstate what the court decided.
    authority: Standard legal analysis
  - id: judgment-reading-cases-hypothetical-remark
    kind: mcq
    prompt: >-
      A court rules that a landlord owed a duty to light a common stairway. It adds, "A different
      rule might apply inside a tenant's own unit." What is the added sentence?
    options:
      - A finding of fact
      - The disposition
      - Dictum
      - An alternative holding
    answer: Dictum
    explanation: >-
      The case did not involve the inside of a unit, so the remark was unnecessary to the result.
      An alternative holding is a second ground that actually supports the judgment.
    authority: Standard legal analysis
  - id: judgment-reading-cases-useful-statement
    kind: mcq
    prompt: Which sentence best states a holding in a case brief?
    options:
      - A store that ignores a reported spill breaches its duty to shoppers
      - The shopper fell in the produce aisle and broke her wrist
      - The judgment of the trial court is reversed
      - The shopper argued that the store should have mopped up the spill sooner
    answer: A store that ignores a reported spill breaches its duty to shoppers
    explanation: >-
      A holding links the key facts to a legal consequence. Saying that the judgment is reversed
      gives only the disposition.
    authority: Standard legal analysis
  - id: judgment-reading-cases-dismissal-reversed
    kind: mcq
    prompt: >-
      An appellate court reverses an order that dismissed a fraud complaint for failure to state
      a claim. What has it decided?
    options:
      - That the defendant committed fraud
      - That the allegations, if proved, would support relief
      - That the plaintiff's evidence is credible
      - That the plaintiff is owed damages
    answer: That the allegations, if proved, would support relief
    explanation: >-
      At that stage the court assumes that the pleaded facts are true. Whether fraud occurred
      remains to be proved.
    authority: Fed. R. Civ. P. 12(b)(6)
  - id: judgment-reading-cases-whose-words
    kind: mcq
    prompt: >-
      An opinion says, "Appellant contends that the statute requires written notice." What does
      this sentence establish?
    options:
      - That the parties agreed on the requirement
      - Only what one party argued
      - That the trial court required written notice
      - That written notice is required
    answer: Only what one party argued
    explanation: >-
      Opinions often recite arguments before rejecting them. The reader must go on to find the
      court's own view.
    authority: Standard legal analysis
  - id: judgment-reading-cases-reversed-summary-judgment
    kind: mcq
    prompt: >-
      A newsletter sums up an appeal as "tenant wins." The opinion reverses a summary judgment
      for the landlord because the witnesses disagree about a key fact. What did the tenant win?
    options:
      - A final judgment against the landlord
      - A finding that the tenant's witnesses are the credible ones
      - A trial limited to the amount of damages
      - A chance to have the disputed fact decided at trial
    answer: A chance to have the disputed fact decided at trial
    explanation: >-
      The reversal means only that a real dispute of fact requires a trial. A court reviewing
      summary judgment does not decide which witnesses to believe.
    authority: Fed. R. Civ. P. 56(a)
  - id: judgment-reading-cases-limited-to-facts
    kind: mcq
    prompt: >-
      A state supreme court writes that one of its earlier decisions is "limited to its facts."
      What does that mean for the earlier decision?
    options:
      - It remains law but will not be extended to new situations
      - Its reasoning now governs all related disputes
      - Its parties must try their dispute again
      - It has been formally overruled
    answer: It remains law but will not be extended to new situations
    explanation: >-
      Limiting a case confines its rule to situations just like the one decided. That weakens
      it greatly but stops short of overruling it.
    authority: Standard legal analysis
  - id: judgment-reading-cases-sent-back
    kind: mcq
    prompt: >-
      An opinion ends, "Vacated and remanded for findings on whether the tenant had notice." What
      does the reader know?
    options:
      - The appellate court found that notice was given
      - The judgment is set aside and the notice question is still open
      - The judgment stays in force until new findings are made
      - The tenant has won the lawsuit
    answer: The judgment is set aside and the notice question is still open
    explanation: >-
      Vacating wipes out the judgment, and the remand sends the question to the lower court. Neither
      side has finally won.
    authority: Standard appellate practice
  - id: judgment-reading-cases-counting-votes
    kind: mcq
    prompt: >-
      On a nine-member court, five judges join Part I of an opinion but only three join Part II.
      Which part speaks for the court?
    options:
      - Part II only
      - Both parts, as they are in one opinion
      - Part I only
      - Neither part, as the court was divided
    answer: Part I only
    explanation: >-
      Votes are counted part by part, and only Part I has a majority. Appearing in the same document
      gives Part II no added force.
    authority: Standard legal analysis
  - id: judgment-reading-cases-fragmented-court
    kind: mcq
    prompt: >-
      No rationale in a U.S. Supreme Court decision wins five votes. Under the Marks rule, what
      is treated as the holding?
    options:
      - The narrowest ground of those who concurred in the judgment
      - The opinion of the most senior Justice
      - The reasoning of the court below
      - The broadest ground that any Justice stated
    answer: The narrowest ground of those who concurred in the judgment
    explanation: >-
      Lower courts look for the narrowest position supporting the result. Seniority gives an opinion
      no extra weight.
    authority: Marks v. United States, 430 U.S. 188 (1977)
  - id: judgment-reading-cases-argument-not-raised
    kind: mcq
    prompt: >-
      An appellate court affirms and says, "Appellant did not raise this argument below, so we
      decline to consider it." What does the case decide about the argument's merits?
    options:
      - That the argument is wrong as a matter of law
      - Nothing
      - That the trial court properly rejected it
      - That later litigants may not make it
    answer: Nothing
    explanation: >-
      A court that finds an argument forfeited does not rule on whether it is sound. The affirmance
      rests on the failure to raise it, so a later litigant may still make it.
    authority: Standard appellate practice
  - id: judgment-reading-cases-deferential-ruling
    kind: mcq
    prompt: >-
      An appellate court finds "no abuse of discretion" in a judge's exclusion of a late-disclosed
      witness. What may fairly be drawn from the case?
    options:
      - A judge may exclude such a witness
      - A judge must exclude such a witness
      - Admitting the witness would have been error
      - The appellate judges would have ruled the same way
    answer: A judge may exclude such a witness
    explanation: >-
      Deferential review means that the ruling fell within the range of permissible choices. The
      opposite ruling might have been upheld too.
    authority: Standard appellate practice
  - id: judgment-reading-cases-assumed-point
    kind: mcq
    prompt: >-
      A court writes, "Assuming without deciding that the email was a contract, the claim is time-barred."
      For what proposition can the case be cited as a holding?
    options:
      - That contract claims need a signed writing
      - That an email can be a contract
      - That the claim was brought too late
      - That an email cannot be a contract
    answer: That the claim was brought too late
    explanation: >-
      The court decided only timeliness. A point assumed for the sake of argument is left open.
    authority: Standard legal analysis
  - id: judgment-reading-cases-brief-section
    kind: mcq
    prompt: >-
      A paralegal writes, "The court thought that a contrary rule would discourage rescuers and
      conflict with two earlier cases." In which part of a case brief does this belong?
    options:
      - Procedural history
      - Facts
      - Issue
      - Reasoning
    answer: Reasoning
    explanation: >-
      The reasoning explains why the court ruled as it did, including policy and precedent. The
      issue states only the question.
    authority: Standard legal analysis
  - id: judgment-reading-cases-choosing-facts
    kind: mcq
    prompt: >-
      A case turns on whether a buyer was a minor when she signed a contract for a car. Which
      fact belongs in a short case brief?
    options:
      - She was 17 when she signed
      - She was 19 by the time of the appeal
      - The dealer opened in 1998
      - The car was a blue sedan
    answer: She was 17 when she signed
    explanation: >-
      A brief keeps the facts on which the ruling depends. Her age on appeal does not bear on
      her capacity at signing.
    authority: Standard legal analysis
  - id: judgment-reading-cases-statute-amended
    kind: mcq
    prompt: >-
      A ten-year-old case interprets a statute in the client's favor. The legislature has since
      rewritten the key phrase. How should the paralegal treat the case?
    options:
      - Cite it without mentioning the amendment
      - Compare the two versions to see whether its reasoning survives
      - Discard it, since any amendment voids earlier cases
      - Rely on it, since no court has overruled it
    answer: Compare the two versions to see whether its reasoning survives
    explanation: >-
      A case construes the words that were before the court. An amendment can supersede it even
      though no court has overruled it.
    authority: Standard legal analysis
  - id: judgment-reading-cases-two-grounds
    kind: mcq
    prompt: >-
      A court rules for a seller because the contract was oral and, independently, because the
      suit was late. How are the two grounds usually treated?
    options:
      - The second is dictum
      - Each is an alternative holding
      - Both are dicta, since neither was essential
      - The first is a finding and the second a holding
    answer: Each is an alternative holding
    explanation: >-
      When a judgment rests on two independent grounds, each is generally treated as a holding.
      Being second in order does not make a ground dictum.
    authority: Woods v. Interstate Realty Co., 337 U.S. 535 (1949)
