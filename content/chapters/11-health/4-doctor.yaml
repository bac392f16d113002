id: doctor
subtitles:
  en: Doctor and pharmacy
  de: Arzt und Apotheke
  it: Medico e farmacia
  fr: Médecin et pharmacie
words:
  - id: miedi
    headword: miedi
    pos: noun
    gender: m
    plural: miedis
    pronunciation: ˈmiədi
    forms:
      feminine: miedia
      femininePlural: miedias
    meanings: { en: [doctor], de: [Arzt], it: [medico], fr: [médecin] }
    sentence: Cun quella febra stos ti ir tiel miedi.
    sentenceMeanings:
      en: With that fever you have to go to the doctor.
      de: Mit diesem Fieber musst du zum Arzt gehen.
      it: Con questa febbre devi andare dal medico.
      fr: Avec cette fièvre, tu dois aller chez le médecin.
    phrases:
      - rm: miedi da casa
        meanings:
          en: family doctor
          de: Hausarzt
          it: medico di famiglia
          fr: médecin de famille
  - id: dentist
    headword: dentist
    pos: noun
    gender: m
    plural: dentists
    pronunciation: dənˈtiʃt
    forms:
      feminine: dentista
      femininePlural: dentistas
    meanings: { en: [dentist], de: [Zahnarzt], it: [dentista], fr: [dentiste] }
    sentence: Quei dent fa mal, jeu stoi ir tiel dentist.
    sentenceMeanings:
      en: This tooth hurts, I have to go to the dentist.
      de: Dieser Zahn tut weh, ich muss zum Zahnarzt.
      it: Questo dente fa male, devo andare dal dentista.
      fr: Cette dent fait mal, je dois aller chez le dentiste.
  - id: pazient
    headword: pazient
    pos: noun
    gender: m
    plural: pazients
    pronunciation: pəˈtsjɛnt
    forms:
      feminine: pazienta
      femininePlural: pazientas
    meanings: { en: [patient], de: [Patient], it: [paziente], fr: [patient] }
    sentence: Treis pazients spetgan aunc sil miedi.
    sentenceForm: pazients
    sentenceMeanings:
      en: Three patients are still waiting for the doctor.
      de: Drei Patienten warten noch auf den Arzt.
      it: Tre pazienti aspettano ancora il medico.
      fr: Trois patients attendent encore le médecin.
  - id: tgirunz
    headword: tgirunz
    pos: noun
    gender: m
    plural: tgirunzs
    pronunciation: tɕiˈrunts
    forms:
      feminine: tgirunza
      femininePlural: tgirunzas
    meanings: { en: [nurse], de: [Krankenpfleger], it: [infermiere], fr: [infirmier] }
    sentence: Il tgirunz gida la pazienta a levar.
    sentenceMeanings:
      en: The nurse helps the patient to get up.
      de: Der Krankenpfleger hilft der Patientin beim Aufstehen.
      it: L'infermiere aiuta la paziente ad alzarsi.
      fr: L'infirmier aide la patiente à se lever.
  - id: spital
    headword: spital
    pos: noun
    gender: m
    plural: spitals
    pronunciation: ʃpiˈtal
    meanings: { en: [hospital], de: [Spital, Krankenhaus], it: [ospedale], fr: [hôpital] }
    sentence: La tatta ei el spital, damaun visitein nus ella.
    sentenceMeanings:
      en: Grandmother is in hospital, we're visiting her tomorrow.
      de: Die Grossmutter ist im Spital, morgen besuchen wir sie.
      it: La nonna è in ospedale, domani andiamo a trovarla.
      fr: Grand-mère est à l'hôpital, nous allons la voir demain.
  - id: apoteca
    headword: apoteca
    pos: noun
    gender: f
    plural: apotecas
    pronunciation: əpɔˈtekə
    meanings: { en: [pharmacy, chemist's], de: [Apotheke], it: [farmacia], fr: [pharmacie] }
    sentence: Quella medischina survegnis Vus mo ell'apoteca.
    sentenceMeanings:
      en: You can only get this medicine at the pharmacy.
      de: Diese Medizin bekommen Sie nur in der Apotheke.
      it: Questa medicina la trova solo in farmacia.
      fr: Vous ne trouverez ce remède qu'à la pharmacie.
  - id: medischina
    headword: medischina
    pos: noun
    gender: f
    plural: medischinas
    pronunciation: mədiˈʒinə
    meanings: { en: [medicine], de: [Medizin], it: [medicina], fr: [remède, médecine] }
    sentence: La medischina gusta buca, mo ella gida.
    sentenceMeanings:
      en: The medicine doesn't taste nice, but it helps.
      de: Die Medizin schmeckt nicht, aber sie hilft.
      it: La medicina non è buona, ma aiuta.
      fr: Le remède n'a pas bon goût, mais il fait effet.
  - id: medicament
    headword: medicament
    pos: noun
    gender: m
    plural: medicaments
    pronunciation: mədikəˈmɛnt
    meanings: { en: [medication], de: [Medikament], it: [farmaco, medicinale], fr: [médicament] }
    synonyms: [medischina]
    sentence: Prendei quei medicament duas gadas per di.
    sentenceMeanings:
      en: Take this medication twice a day.
      de: Nehmen Sie dieses Medikament zweimal am Tag.
      it: Prenda questo farmaco due volte al giorno.
      fr: Prenez ce médicament deux fois par jour.
  - id: pratica
    headword: pratica
    pos: noun
    gender: f
    plural: praticas
    pronunciation: ˈpratikə
    meanings: { en: [doctor's surgery, practice], de: [Arztpraxis, Praxis], it: [studio medico, pratica], fr: [cabinet médical, pratique] }
    sentence: La nova miedia arva ina pratica sper la posta.
    sentenceMeanings:
      en: The new doctor is opening a surgery next to the post office.
      de: Die neue Ärztin eröffnet eine Praxis neben der Post.
      it: La nuova dottoressa apre uno studio accanto alla posta.
      fr: La nouvelle médecin ouvre un cabinet à côté de la poste.
  - id: termin
    headword: termin
    pos: noun
    gender: m
    plural: termins
    pronunciation: tərˈmin
    meanings: { en: [appointment, deadline], de: [Termin, Frist], it: [appuntamento, scadenza], fr: [rendez-vous, délai] }
    sentence: Haveis Vus aunc in termin per mei damaun?
    sentenceMeanings:
      en: Do you still have an appointment for me tomorrow?
      de: Haben Sie morgen noch einen Termin für mich?
      it: Ha ancora un appuntamento per me domani?
      fr: Avez-vous encore un rendez-vous pour moi demain ?
    phrases:
      - rm: far in termin
        meanings:
          en: to make an appointment
          de: einen Termin vereinbaren
          it: fissare un appuntamento
          fr: prendre rendez-vous
    evidence:
      meaning: The only gloss is the place name Trimmis. The corpus uses it for a doctor's appointment, and glossed phrases render it as Termin and Frist.
  - id: tgirar
    headword: tgirar
    pos: verb
    pronunciation: tɕiˈrar
    auxiliary: haver
    forms:
      present: [tgirel, tgiras, tgira, tgirein, tgireis, tgiran]
      imperfect: [tgiravel, tgiravas, tgirava, tgiravan, tgiravas, tgiravan]
      conditional: [tgirass, tgirasses, tgirass, tgirassen, tgirasses, tgirassen]
      subjunctive: [tgiri, tgiries, tgiri, tgireien, tgireies, tgirien]
      participle: [tgirau, tgiraus, tgirada, tgirai, tgiradas]
      imperative: [tgira, tgirei]
      gerund: tgirond
    meanings: { en: [to care for, to nurse], de: [pflegen], it: [curare, assistere], fr: [soigner, prendre soin de] }
    hint:
      en: someone ill or old
      de: kranke oder alte Menschen
      it: chi è malato o anziano
      fr: une personne malade ou âgée
    sentence: Siu bab ei malsauns, e Rita tgira el a casa.
    sentenceForm: tgira
    sentenceMeanings:
      en: Her father is ill, and Rita cares for him at home.
      de: Ihr Vater ist krank, und Rita pflegt ihn zu Hause.
      it: Suo padre è malato, e Rita lo cura a casa.
      fr: Son père est malade, et Rita le soigne à la maison.
  - id: tgira
    headword: tgira
    pos: noun
    gender: f
    pronunciation: ˈtɕirə
    meanings: { en: [care], de: [Pflege, Betreuung], it: [cura, assistenza], fr: [soins] }
    hint:
      en: for someone ill or old
      de: für kranke oder alte Menschen
      it: per chi è malato o anziano
      fr: pour une personne malade ou âgée
    sentence: Il tat ei fleivels e drova bia tgira.
    sentenceMeanings:
      en: Grandfather is weak and needs a lot of care.
      de: Der Grossvater ist schwach und braucht viel Pflege.
      it: Il nonno è debole e ha bisogno di molta assistenza.
      fr: Grand-père est faible et a besoin de beaucoup de soins.
  - id: medegar
    headword: medegar
    pos: verb
    pronunciation: mədəˈɡar
    auxiliary: haver
    forms:
      present: [medegheschel, medegheschas, medeghescha, medeghein, medegheis, medegheschan]
      imperfect: [medegavel, medegavas, medegava, medegavan, medegavas, medegavan]
      conditional: [medegass, medegasses, medegass, medegassen, medegasses, medegassen]
      subjunctive: [medegheschi, medegheschies, medegheschi, medegheien, medegheies, medegheschien]
      participle: [medegau, medegaus, medegada, medegai, medegadas]
      imperative: [medeghescha, medeghei]
      gerund: medegond
    meanings: { en: [to heal, to cure], de: [heilen], it: [guarire], fr: [guérir] }
    sentence: Ils miedis san buca medegar mintga malsogna.
    sentenceMeanings:
      en: Doctors can't cure every illness.
      de: Die Ärzte können nicht jede Krankheit heilen.
      it: I medici non possono guarire ogni malattia.
      fr: Les médecins ne peuvent pas guérir toutes les maladies.
  - id: examinar
    headword: examinar
    pos: verb
    pronunciation: əksəmiˈnar
    auxiliary: haver
    forms:
      present: [examineschel, examineschas, examinescha, examinein, examineis, examineschan]
      imperfect: [examinavel, examinavas, examinava, examinavan, examinavas, examinavan]
      conditional: [examinass, examinasses, examinass, examinassen, examinasses, examinassen]
      subjunctive: [examineschi, examineschies, examineschi, examineien, examineies, examineschien]
      participle: [examinau, examinaus, examinada, examinai, examinadas]
      imperative: [examinescha, examinei]
      gerund: examinond
    meanings: { en: [to examine], de: [untersuchen, prüfen], it: [esaminare], fr: [examiner] }
    sentence: La miedia examinescha mes egls e mias ureglias.
    sentenceForm: examinescha
    sentenceMeanings:
      en: The doctor examines my eyes and my ears.
      de: Die Ärztin untersucht meine Augen und meine Ohren.
      it: La dottoressa mi esamina gli occhi e le orecchie.
      fr: La médecin examine mes yeux et mes oreilles.
  - id: cussegliar
    headword: cussegliar
    pos: verb
    pronunciation: kusəˈʎar
    auxiliary: haver
    forms:
      present: [cussegliel, cusseglias, cusseglia, cussegliein, cusseglieis, cusseglian]
      imperfect: [cussegliavel, cussegliavas, cussegliava, cussegliavan, cussegliavas, cussegliavan]
      conditional: [cussegliass, cussegliasses, cussegliass, cussegliassen, cussegliasses, cussegliassen]
      subjunctive: [cussegli, cusseglies, cussegli, cusseglieien, cusseglieies, cusseglien]
      participle: [cussegliau, cussegliaus, cussegliada, cussegliai, cussegliadas]
      imperative: [cusseglia, cussegliei]
      gerund: cussegliond
    meanings: { en: [to advise], de: [raten, beraten], it: [consigliare], fr: [conseiller] }
    synonyms: [recumandar]
    sentence: Il dentist cusseglia a mi da magliar pauc zucher.
    sentenceForm: cusseglia
    sentenceMeanings:
      en: The dentist advises me not to eat much sugar.
      de: Der Zahnarzt rät mir, wenig Zucker zu essen.
      it: Il dentista mi consiglia di mangiare poco zucchero.
      fr: Le dentiste me conseille de manger peu de sucre.
  - id: controlla
    headword: controlla
    pos: noun
    gender: f
    plural: controllas
    pronunciation: kɔnˈtrɔlə
    meanings: { en: [check, check-up], de: [Kontrolle], it: [controllo], fr: [contrôle] }
    sentence: Mintga onn mon jeu tiel dentist per ina controlla.
    sentenceMeanings:
      en: Every year I go to the dentist for a check-up.
      de: Jedes Jahr gehe ich zur Kontrolle zum Zahnarzt.
      it: Ogni anno vado dal dentista per un controllo.
      fr: Chaque année, je vais chez le dentiste pour un contrôle.
  - id: terapia
    headword: terapia
    pos: noun
    gender: f
    plural: terapias
    pronunciation: tərəˈpiə
    meanings: { en: [therapy, treatment], de: [Therapie], it: [terapia], fr: [thérapie, traitement] }
    sentence: La terapia ha gidau, miu dies fa buca pli mal.
    sentenceMeanings:
      en: The therapy has helped, my back doesn't hurt any more.
      de: Die Therapie hat geholfen, mein Rücken tut nicht mehr weh.
      it: La terapia è servita, la schiena non mi fa più male.
      fr: La thérapie a fait effet, mon dos ne me fait plus mal.
  - id: daguot
    headword: daguot
    pos: noun
    gender: m
    plural: daguots
    pronunciation: dəˈɡuət
    meanings: { en: [drop], de: [Tropfen], it: [goccia], fr: [goutte] }
    sentence: Mettei diesch daguots en in migiel aua.
    sentenceForm: daguots
    sentenceMeanings:
      en: Put ten drops in a glass of water.
      de: Geben Sie zehn Tropfen in ein Glas Wasser.
      it: Metta dieci gocce in un bicchiere d'acqua.
      fr: Mettez dix gouttes dans un verre d'eau.
note:
  kind: culture
  titles:
    en: Falling ill in the Surselva
    de: Krank in der Surselva
    it: Ammalarsi in Surselva
    fr: Tomber malade en Surselva
  body:
    en: |-
      Your first call is the *miedi da casa*, the family doctor, whose surgery often serves several villages. The regional hospital is in *Glion* (Ilanz); for specialist treatment, patients go down to the cantonal hospital in *Cuera* (Chur). Spitex nurses visit people at home, even in remote valleys.

      In an emergency, dial 144 for an ambulance, or 1414 in the mountains for the Rega helicopter.
    de: |-
      Zuerst gehst du zum *miedi da casa*, dem Hausarzt, dessen Praxis oft mehrere Dörfer versorgt. Das Regionalspital steht in *Glion* (Ilanz); für Spezialbehandlungen geht es ins Kantonsspital nach *Cuera* (Chur). Die Spitex pflegt die Menschen zu Hause, auch in abgelegenen Tälern.

      Im Notfall wählst du 144 für die Ambulanz oder in den Bergen 1414 für den Helikopter der Rega.
    it: |-
      Per prima cosa vai dal *miedi da casa*, il medico di famiglia, il cui studio serve spesso più villaggi. L'ospedale regionale è a *Glion* (Ilanz); per le cure specialistiche si scende all'ospedale cantonale di *Cuera* (Coira). Lo Spitex assiste le persone a domicilio, anche nelle valli remote.

      In caso di emergenza chiama il 144 per l'ambulanza o, in montagna, il 1414 per l'elicottero della Rega.
    fr: |-
      Adressez-vous d'abord au *miedi da casa*, le médecin de famille, dont le cabinet dessert souvent plusieurs villages. L'hôpital régional est à *Glion* (Ilanz) ; pour les soins spécialisés, on descend à l'hôpital cantonal de *Cuera* (Coire). Le service Spitex soigne à domicile, jusque dans les vallées reculées.

      En cas d'urgence, composez le 144 pour l'ambulance ou, en montagne, le 1414 pour l'hélicoptère de la Rega.
  examples:
    - rm: Tgi ei Vies miedi da casa?
      meanings:
        en: Who is your family doctor?
        de: Wer ist Ihr Hausarzt?
        it: Chi è il Suo medico di famiglia?
        fr: Qui est votre médecin de famille ?
    - rm: Saveis Vus menar mei el spital?
      meanings:
        en: Can you take me to the hospital?
        de: Können Sie mich ins Spital bringen?
        it: Può portarmi all'ospedale?
        fr: Pouvez-vous m'emmener à l'hôpital ?
