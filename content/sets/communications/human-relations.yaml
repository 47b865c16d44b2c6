id: communications-human-relations
areaId: communications
title: Human relations at work
order: 8
isPremium: true
keyRules:
  - >-
    Clarify an assignment's purpose, form and deadline when you receive it, and report problems
    early.
  - >-
    Raise a disagreement privately with the person involved, and describe behavior instead of
    character.
  - >-
    With an upset client, listen and acknowledge the concern before offering what you can really
    do.
  - >-
    Tone, posture and expression carry part of every message, and their meaning varies across
    cultures.
  - >-
    Treat clients, coworkers, court staff and opponents with the same courtesy, and ask people
    what help they need.
items:
  - id: communications-human-relations-empathy
    kind: term
    prompt: Empathy
    answer: Understanding another person's feelings from that person's point of view.
    explanation: It does not require agreeing with the person or sharing the feeling.
    authority: Standard communication practice
  - id: communications-human-relations-assertiveness
    kind: term
    prompt: Assertiveness
    answer: Stating one's needs and views directly while respecting those of others.
    explanation: It lies between giving in and attacking.
    authority: Standard communication practice
  - id: communications-human-relations-passive-aggression
    kind: term
    prompt: Passive-aggressive behavior
    answer: >-
      Expressing resentment indirectly, as by stalling or sarcasm, while appearing to cooperate.
    explanation: It leaves the real disagreement unspoken and so unresolved.
    authority: Standard communication practice
  - id: communications-human-relations-body-language
    kind: term
    prompt: Body language
    answer: Messages sent by posture, gesture and facial expression.
    explanation: Glancing at a clock can contradict the words "Take your time."
    authority: Standard communication practice
  - id: communications-human-relations-paralanguage
    kind: term
    prompt: Paralanguage
    answer: The features of speech other than words, such as pitch, pace and volume.
    explanation: It carries much of a speaker's attitude on the telephone.
    authority: Standard communication practice
  - id: communications-human-relations-proxemics
    kind: term
    prompt: Proxemics
    answer: The study of how people use physical distance when they interact.
    explanation: A distance that feels friendly to one person can feel intrusive to another.
    authority: Standard communication practice
  - id: communications-human-relations-i-statement
    kind: term
    prompt: I-statement
    answer: >-
      A way of raising a problem by describing its effect on the speaker instead of blaming the
      listener.
    explanation: It tends to provoke less defensiveness than a sentence beginning "You always."
    authority: Standard communication practice
  - id: communications-human-relations-stereotyping
    kind: term
    prompt: Stereotyping
    answer: Assuming that a person has certain traits because of membership in a group.
    explanation: Speaking slowly and loudly to every older client is an example.
    authority: Standard communication practice
  - id: communications-human-relations-cultural-competence
    kind: term
    prompt: Cultural competence
    answer: >-
      The ability to work effectively with people whose backgrounds and customs differ from one's
      own.
    explanation: It begins with noticing one's own assumptions.
    authority: Standard communication practice
  - id: communications-human-relations-burnout
    kind: term
    prompt: Burnout
    answer: Exhaustion, cynicism and reduced effectiveness caused by prolonged workplace stress.
    explanation: It raises the risk of errors, so it should be addressed early.
    authority: Standard workplace practice
  - id: communications-human-relations-conflict-harmful
    kind: tf
    prompt: Disagreement within a legal team is a sign of failure and is best kept unspoken.
    answer: false
    explanation: >-
      Respectful disagreement about the work exposes errors and improves decisions. Unspoken conflict
      tends to grow.
    authority: Standard workplace practice
  - id: communications-human-relations-nodding
    kind: tf
    prompt: >-
      A client who nods and says "yes" during an explanation has shown that he understands it.
    answer: false
    explanation: >-
      People often nod from politeness or embarrassment. Asking the client to describe the next
      step in his own words is a better test.
    authority: Standard communication practice
  - id: communications-human-relations-mixed-message
    kind: tf
    prompt: When a speaker's words and tone conflict, listeners tend to believe the tone.
    answer: true
    explanation: >-
      People treat tone and expression as harder to fake than words. A courteous sentence said
      impatiently is heard as impatience.
    authority: Standard communication practice
  - id: communications-human-relations-nonemployee
    kind: tf
    prompt: >-
      Workplace harassment that an employer must address can come from a client as well as from
      a coworker.
    answer: true
    explanation: >-
      An employer can be responsible for harassment by a nonemployee that it knows about and fails
      to correct. Staff should report it through the firm's procedure.
    authority: 29 C.F.R. § 1604.11(e)
  - id: communications-human-relations-social-media
    kind: tf
    prompt: >-
      A paralegal's posts on a personal social media account have no bearing on her professional
      standing.
    answer: false
    explanation: >-
      Clients, opponents and judges may see the posts and connect them with the firm. Remarks
      about work can also reveal client information.
    authority: Standard workplace practice
  - id: communications-human-relations-angry-client
    kind: mcq
    prompt: >-
      A client calls, furious about a bill that she does not understand. What should the paralegal
      do first?
    options:
      - Let her explain, and acknowledge her frustration
      - Tell her to calm down before going any further
      - Promise that the disputed charges will be removed
      - Explain that the firm's rates are below average
    answer: Let her explain, and acknowledge her frustration
    explanation: >-
      A person who feels heard is more able to discuss a solution. Promising to remove charges
      exceeds a paralegal's authority.
    authority: Standard communication practice
  - id: communications-human-relations-vague-assignment
    kind: mcq
    prompt: >-
      A hurried lawyer says, "Pull something together on the lease issue," and turns to leave.
      What is the paralegal's best response?
    options:
      - Ask briefly what question to answer, in what form and by when
      - Begin at once and cover every possible lease issue
      - Wait until the lawyer brings it up again
      - Ask a coworker to guess what the lawyer wants
    answer: Ask briefly what question to answer, in what form and by when
    explanation: >-
      A minute of clarification prevents hours of misdirected work. Covering everything wastes
      the client's money and may still miss the point.
    authority: Standard workplace practice
  - id: communications-human-relations-late-coworker
    kind: mcq
    prompt: >-
      A coworker has twice delivered records late, delaying a paralegal's work. What is the best
      first step?
    options:
      - Start returning the coworker's requests late
      - Talk with the coworker privately
      - Email a complaint to the managing partner
      - Raise it at the next full staff meeting
    answer: Talk with the coworker privately
    explanation: >-
      A direct, private conversation solves most problems and preserves the relationship. Going
      to a manager is appropriate if that fails.
    authority: Standard workplace practice
  - id: communications-human-relations-giving-feedback
    kind: mcq
    prompt: Which comment to a junior colleague is the most constructive?
    options:
      - '"This isn''t what I expected from someone with your degree."'
      - '"You need to be much less careless."'
      - >-
        "Three exhibit numbers didn't match the index, so please compare them before sending."
      - '"Never mind, I''ll just do it myself."'
    answer: >-
      "Three exhibit numbers didn't match the index, so please compare them before sending."
    explanation: >-
      Useful feedback names a specific behavior and the change needed. Calling someone careless
      attacks character and gives no direction.
    authority: Standard workplace practice
  - id: communications-human-relations-receiving-criticism
    kind: mcq
    prompt: >-
      A lawyer tells a paralegal that her deposition summary was not useful. What is her best
      response?
    options:
      - Explain that the instructions were poor
      - Point out how many hours it took
      - Apologize and avoid such assignments in the future
      - Ask what was missing and revise it
    answer: Ask what was missing and revise it
    explanation: >-
      Asking for specifics turns criticism into information she can use. Defending the effort
      does not make the summary serve its purpose.
    authority: Standard workplace practice
  - id: communications-human-relations-lawyer-error
    kind: mcq
    prompt: >-
      During a client meeting, a paralegal notices that the lawyer has misstated the date of next
      week's hearing. What is the best course?
    options:
      - Discreetly bring the right date to the lawyer's attention before the client leaves
      - Call the client later without telling the lawyer
      - Say nothing, since correcting a lawyer is disrespectful
      - Announce that the lawyer often confuses dates
    answer: Discreetly bring the right date to the lawyer's attention before the client leaves
    explanation: >-
      The client needs the right date, and a note or quiet word supplies it without embarrassment.
      Staying silent puts deference ahead of the client's interest.
    authority: Standard workplace practice
  - id: communications-human-relations-clerk-rejects
    kind: mcq
    prompt: >-
      A court clerk rejects a filing for a format defect that the paralegal thinks is trivial.
      What is the most effective response?
    options:
      - Threaten to complain to the presiding judge
      - Resubmit it unchanged when another clerk is on duty
      - Insist that the firm has always filed it that way
      - Ask what is needed and fix it
    answer: Ask what is needed and fix it
    explanation: >-
      The goal is a timely filing, and courtesy keeps a working relationship that the firm will
      need again. Past practice does not change the court's requirement.
    authority: Standard workplace practice
  - id: communications-human-relations-frequent-caller
    kind: mcq
    prompt: >-
      An anxious client calls every day although nothing in the case has changed. What is the
      best approach?
    options:
      - Agree on a schedule of regular updates
      - Let the calls go to voicemail until there is news
      - Tell the client that the calls annoy the lawyer
      - Say that the case should be over very soon
    answer: Agree on a schedule of regular updates
    explanation: >-
      Predictable updates reduce the uncertainty that prompts the calls. Ignoring them increases
      anxiety and invites a complaint.
    authority: Standard communication practice
  - id: communications-human-relations-disability
    kind: mcq
    prompt: >-
      A client who is blind arrives for a meeting. How should the paralegal help him to the conference
      room?
    options:
      - Take his arm and steer him down the hall
      - Give the directions to the person who came with him
      - Take hold of his guide dog's harness and lead it
      - Ask what help he would like
    answer: Ask what help he would like
    explanation: >-
      The person is the best judge of what help is useful. Taking hold of him or his dog without
      asking is intrusive and can be unsafe.
    authority: Standard communication practice
  - id: communications-human-relations-delegating
    kind: mcq
    prompt: >-
      A paralegal asks a new assistant to assemble trial binders. Which approach is most likely
      to succeed?
    options:
      - Watch every step until all the binders are done
      - Give a sample and a deadline, and check the first binder early
      - Give no details, to show confidence in the assistant
      - Review the binders for the first time on the morning of trial
    answer: Give a sample and a deadline, and check the first binder early
    explanation: >-
      Clear expectations and an early check catch misunderstandings while they are cheap to fix.
      Constant watching wastes the time that delegation was meant to save.
    authority: Standard workplace practice
  - id: communications-human-relations-rumor
    kind: mcq
    prompt: >-
      A coworker starts telling a paralegal a rumor about why an associate is leaving the firm.
      What is the most professional response?
    options:
      - Send the rumor to the associate's new employer
      - Listen, and repeat it only to close friends
      - Decline to speculate and change the subject
      - Ask others in the office whether it is true
    answer: Decline to speculate and change the subject
    explanation: >-
      Gossip harms colleagues and makes others doubt the paralegal's discretion. Asking around
      spreads the story further.
    authority: Standard workplace practice
  - id: communications-human-relations-conflict-style
    kind: mcq
    prompt: >-
      Two paralegals both want the same week off. They discuss why, learn that each needs different
      days of it, and make a plan that fully meets both needs. Which approach did they use?
    options:
      - Avoiding
      - Compromising
      - Collaborating
      - Accommodating
    answer: Collaborating
    explanation: >-
      Collaboration looks at underlying needs to find a result that satisfies both people. In
      a compromise, each would have given up something.
    authority: Standard communication practice
  - id: communications-human-relations-saying-no
    kind: mcq
    prompt: >-
      A lawyer asks a paralegal to finish a long project by noon, which cannot be done accurately.
      Which reply is assertive?
    options:
      - '"Sure, since I obviously have nothing else to do."'
      - '"You always dump things on me at the last minute."'
      - '"All right, I''ll try to get it done somehow."'
      - '"I can finish the first half by noon or all of it by four. Which helps more?"'
    answer: '"I can finish the first half by noon or all of it by four. Which helps more?"'
    explanation: >-
      The reply states the limit honestly and offers choices. Agreeing to try is passive and leaves
      the lawyer counting on work that will not arrive.
    authority: Standard communication practice
  - id: communications-human-relations-boundaries
    kind: mcq
    prompt: >-
      A lonely client begins calling a paralegal's personal phone at night to talk about his depression.
      What is the best response?
    options:
      - Kindly set limits, tell the lawyer and suggest professional support
      - Block the number and say nothing to anyone
      - Offer counseling based on personal experience
      - Take the calls to keep the client satisfied with the firm
    answer: Kindly set limits, tell the lawyer and suggest professional support
    explanation: >-
      A paralegal can be caring without becoming a therapist, and the lawyer should know of the
      client's condition. Taking the calls delays qualified help.
    authority: Standard workplace practice
  - id: communications-human-relations-listening-barrier
    kind: mcq
    prompt: >-
      While a colleague explains a problem, a paralegal is silently planning her rebuttal and
      misses a key fact. What would most improve her listening?
    options:
      - Interrupting as soon as she disagrees
      - Restating the colleague's point before replying
      - Answering email during the less important parts
      - Nodding more often while she plans her answer
    answer: Restating the colleague's point before replying
    explanation: >-
      Having to restate a point forces attention onto the speaker. Nodding only imitates attention.
    authority: Standard communication practice
  - id: communications-human-relations-shared-credit
    kind: mcq
    prompt: >-
      A partner praises a paralegal for a chart that a file clerk mostly prepared. What should
      the paralegal do?
    options:
      - Thank the partner and mention the clerk's work
      - Accept the praise and thank the clerk privately
      - Point out the flaws in the clerk's part of the chart
      - Say nothing, since the paralegal assigned the task
    answer: Thank the partner and mention the clerk's work
    explanation: >-
      Giving credit where it is due is honest and builds a team's trust. A private thank-you leaves
      the partner with a false impression.
    authority: Standard workplace practice
