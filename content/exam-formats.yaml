# Weights are relative within a section, and approximate.
- id: knowledge
  name: Knowledge exam
  description: >-
    Resembles the multiple-choice part of NALA's Certified Paralegal (CP) exam,
    with approximate subject weights. NALA does not endorse Pincite.
  order: 1
  sections:
    - name: Multiple choice
      timeLimitMin: 180
      mcqCount: 120
      tfCount: 0
      matchingCount: 0
      essayCount: 0
      areaWeights:
        - { areaId: ethics, weight: 15 }
        - { areaId: legal-system, weight: 12 }
        - { areaId: administrative-law, weight: 3 }
        - { areaId: bankruptcy, weight: 5 }
        - { areaId: business-organizations, weight: 10 }
        - { areaId: contracts, weight: 15 }
        - { areaId: criminal-law, weight: 5 }
        - { areaId: litigation, weight: 15 }
        - { areaId: probate, weight: 5 }
        - { areaId: real-estate, weight: 10 }
        - { areaId: torts, weight: 10 }
- id: core-competency
  name: Core competency exam
  description: >-
    Resembles NFPA's Paralegal CORE Competency Exam (PCCE), with approximate
    subject weights. NFPA does not endorse Pincite.
  order: 2
  sections:
    - name: Multiple choice
      timeLimitMin: 150
      mcqCount: 125
      tfCount: 0
      matchingCount: 0
      essayCount: 0
      areaWeights:
        - { areaId: communications, weight: 10 }
        - { areaId: judgment, weight: 8 }
        - { areaId: ethics, weight: 12 }
        - { areaId: legal-research, weight: 10 }
        - { areaId: legal-system, weight: 7 }
        - { areaId: administrative-law, weight: 3 }
        - { areaId: bankruptcy, weight: 4 }
        - { areaId: business-organizations, weight: 5 }
        - { areaId: contracts, weight: 6 }
        - { areaId: family-law, weight: 4 }
        - { areaId: criminal-law, weight: 4 }
        - { areaId: litigation, weight: 12 }
        - { areaId: probate, weight: 4 }
        - { areaId: real-estate, weight: 5 }
        - { areaId: torts, weight: 6 }
- id: advanced
  name: Advanced exam
  description: >-
    Resembles NFPA's Paralegal Advanced Competency Exam (PACE), with approximate
    weights that lean on practice, research and writing. NFPA does not endorse
    Pincite.
  order: 3
  sections:
    - name: Multiple choice
      timeLimitMin: 240
      mcqCount: 200
      tfCount: 0
      matchingCount: 0
      essayCount: 0
      areaWeights:
        - { areaId: communications, weight: 13 }
        - { areaId: judgment, weight: 12 }
        - { areaId: ethics, weight: 13 }
        - { areaId: legal-research, weight: 16 }
        - { areaId: legal-system, weight: 4 }
        - { areaId: administrative-law, weight: 2 }
        - { areaId: bankruptcy, weight: 3 }
        - { areaId: business-organizations, weight: 4 }
        - { areaId: contracts, weight: 4 }
        - { areaId: family-law, weight: 2 }
        - { areaId: criminal-law, weight: 3 }
        - { areaId: litigation, weight: 15 }
        - { areaId: probate, weight: 3 }
        - { areaId: real-estate, weight: 3 }
        - { areaId: torts, weight: 3 }
- id: sectioned
  name: Sectioned exam
  description: >-
    General practice in five timed sections, with true/false, multiple choice,
    matching and an essay. It resembles older paralegal exams; no certifying
    body uses this format today.
  order: 4
  sections:
    - name: Communications
      timeLimitMin: 40
      mcqCount: 24
      tfCount: 8
      matchingCount: 5
      essayCount: 0
      areaWeights:
        - { areaId: communications, weight: 1 }
    - name: Judgment and analysis
      timeLimitMin: 140
      mcqCount: 12
      tfCount: 4
      matchingCount: 0
      essayCount: 1
      areaWeights:
        - { areaId: judgment, weight: 1 }
    - name: Ethics
      timeLimitMin: 45
      mcqCount: 28
      tfCount: 10
      matchingCount: 5
      essayCount: 0
      areaWeights:
        - { areaId: ethics, weight: 1 }
    - name: Legal research
      timeLimitMin: 40
      mcqCount: 24
      tfCount: 8
      matchingCount: 6
      essayCount: 0
      areaWeights:
        - { areaId: legal-research, weight: 1 }
    - name: Substantive law
      timeLimitMin: 100
      mcqCount: 60
      tfCount: 20
      matchingCount: 6
      essayCount: 0
      areaWeights:
        - { areaId: legal-system, weight: 15 }
        - { areaId: administrative-law, weight: 5 }
        - { areaId: bankruptcy, weight: 5 }
        - { areaId: business-organizations, weight: 10 }
        - { areaId: contracts, weight: 12 }
        - { areaId: family-law, weight: 5 }
        - { areaId: criminal-law, weight: 8 }
        - { areaId: litigation, weight: 15 }
        - { areaId: probate, weight: 5 }
        - { areaId: real-estate, weight: 10 }
        - { areaId: torts, weight: 10 }
