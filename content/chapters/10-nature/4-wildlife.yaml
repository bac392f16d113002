id: wildlife
subtitles:
  en: Wild animals
  de: Wildtiere
  it: Animali selvatici
  fr: Les animaux sauvages
words:
  - id: animal
    headword: animal
    pos: noun
    gender: m
    plural: animals
    pronunciation: əniˈmal
    meanings: { en: [animal], de: [Tier], it: [animale], fr: [animal] }
    synonyms: [tier]
    sentence: "Nus havein biars animals: vaccas, cauras ed in asen."
    sentenceForm: animals
    sentenceMeanings:
      en: "We have a lot of animals: cows, goats and a donkey."
      de: "Wir haben viele Tiere: Kühe, Ziegen und einen Esel."
      it: "Abbiamo molti animali: mucche, capre e un asino."
      fr: "Nous avons beaucoup d'animaux : des vaches, des chèvres et un âne."
  - id: selvadi
    headword: selvadi
    pos: adjective
    pronunciation: səlˈvadi
    forms:
      feminine: selvadia
      masculinePlural: selvadis
      femininePlural: selvadias
      predicative: selvadis
    meanings: { en: [wild], de: [wild], it: [selvatico, selvaggio], fr: [sauvage] }
    sentence: Il luf ei in animal selvadi, buc in tgaun.
    sentenceMeanings:
      en: The wolf is a wild animal, not a dog.
      de: Der Wolf ist ein wildes Tier, kein Hund.
      it: Il lupo è un animale selvatico, non un cane.
      fr: Le loup est un animal sauvage, pas un chien.
  - id: luf
    headword: luf
    pos: noun
    gender: m
    plural: lufs
    pronunciation: luf
    forms:
      feminine: luffa
      femininePlural: luffas
    meanings: { en: [wolf], de: [Wolf], it: [lupo], fr: [loup] }
    sentence: Questa notg ei in luf vegnius datier dallas nuorsas.
    sentenceMeanings:
      en: Last night a wolf came close to the sheep.
      de: Heute Nacht ist ein Wolf nahe an die Schafe herangekommen.
      it: Stanotte un lupo si è avvicinato alle pecore.
      fr: Cette nuit, un loup s'est approché des moutons.
  - id: uors
    headword: uors
    pos: noun
    gender: m
    plural: uors
    pronunciation: uərs
    meanings: { en: [bear], de: [Bär], it: [orso], fr: [ours] }
    sentence: In uors ha magliau tut il mèl dil vischin.
    sentenceMeanings:
      en: A bear has eaten all the neighbour's honey.
      de: Ein Bär hat den ganzen Honig des Nachbarn gefressen.
      it: Un orso ha mangiato tutto il miele del vicino.
      fr: Un ours a mangé tout le miel du voisin.
  - id: uolp
    headword: uolp
    pos: noun
    gender: f
    plural: uolps
    pronunciation: uəlp
    meanings: { en: [fox], de: [Fuchs], it: [volpe], fr: [renard] }
    sentence: L'uolp ei vegnida ed ha priu ina gaglina.
    sentenceMeanings:
      en: The fox came and took a hen.
      de: Der Fuchs ist gekommen und hat ein Huhn geholt.
      it: La volpe è venuta e ha preso una gallina.
      fr: Le renard est venu et a pris une poule.
  - id: tschierv
    headword: tschierv
    pos: noun
    gender: m
    plural: tscharvs
    pronunciation: tʃiərf
    meanings: { en: [red deer, stag], de: [Hirsch, Rothirsch], it: [cervo], fr: [cerf] }
    sentence: In grond tschierv ha traversau la via avon nies auto.
    sentenceMeanings:
      en: A big stag crossed the road in front of our car.
      de: Ein grosser Hirsch hat vor unserem Auto die Strasse überquert.
      it: Un grosso cervo ha attraversato la strada davanti alla nostra auto.
      fr: Un grand cerf a traversé la route devant notre voiture.
    irregularNote:
      en: "The vowel changes in the plural: *il tschierv*, *ils tscharvs*."
      de: "Im Plural wechselt der Vokal: *il tschierv*, *ils tscharvs*."
      it: "Al plurale la vocale cambia: *il tschierv*, *ils tscharvs*."
      fr: "La voyelle change au pluriel : *il tschierv*, *ils tscharvs*."
  - id: cavriel
    headword: cavriel
    pos: noun
    gender: m
    plural: cavreuls
    pronunciation: kəˈvriəl
    meanings: { en: [roe deer], de: [Reh], it: [capriolo], fr: [chevreuil] }
    sentence: Il cavriel ei bia pli pigns ch'il tschierv.
    sentenceMeanings:
      en: The roe deer is much smaller than the red deer.
      de: Das Reh ist viel kleiner als der Hirsch.
      it: Il capriolo è molto più piccolo del cervo.
      fr: Le chevreuil est bien plus petit que le cerf.
    irregularNote:
      en: "In the plural *-iel* becomes *-euls*: *il cavriel*, *ils cavreuls*."
      de: "Im Plural wird *-iel* zu *-euls*: *il cavriel*, *ils cavreuls*."
      it: "Al plurale *-iel* diventa *-euls*: *il cavriel*, *ils cavreuls*."
      fr: "Au pluriel, *-iel* devient *-euls* : *il cavriel*, *ils cavreuls*."
  - id: camutsch
    headword: camutsch
    pos: noun
    gender: m
    plural: camutschs
    pronunciation: kəˈmutʃ
    meanings: { en: [chamois], de: [Gämse], it: [camoscio], fr: [chamois] }
    sentence: Ils camutschs ein svani ella greppa sut il péz.
    sentenceForm: camutschs
    sentenceMeanings:
      en: The chamois disappeared among the rocks below the peak.
      de: Die Gämsen sind in den Felsen unter dem Gipfel verschwunden.
      it: I camosci sono spariti tra le rocce sotto la cima.
      fr: Les chamois ont disparu dans les rochers sous le sommet.
  - id: capricorn
    headword: capricorn
    pos: noun
    gender: m
    plural: capricorns
    pronunciation: kəpriˈkɔrn
    meanings: { en: [ibex], de: [Steinbock], it: [stambecco], fr: [bouquetin] }
    sentence: Silla Greina havein nus viu in capricorn cun gronda corna.
    sentenceMeanings:
      en: On the Greina we saw an ibex with big horns.
      de: Auf der Greina haben wir einen Steinbock mit grossen Hörnern gesehen.
      it: Sulla Greina abbiamo visto uno stambecco con grandi corna.
      fr: Sur la Greina, nous avons vu un bouquetin aux grandes cornes.
  - id: muntaniala
    headword: muntaniala
    pos: noun
    gender: f
    plural: muntanialas
    pronunciation: muntəˈnjalə
    meanings: { en: [marmot], de: [Murmeltier], it: [marmotta], fr: [marmotte] }
    sentence: La muntaniala dorma tut igl unviern sut tiara.
    sentenceMeanings:
      en: The marmot sleeps underground all winter.
      de: Das Murmeltier schläft den ganzen Winter unter der Erde.
      it: La marmotta dorme sottoterra tutto l'inverno.
      fr: La marmotte dort sous terre tout l'hiver.
  - id: lieur
    headword: lieur
    pos: noun
    gender: f
    plural: lieurs
    pronunciation: ljɛwr
    meanings: { en: [hare], de: [Hase], it: [lepre], fr: [lièvre] }
    sentence: La lieur ha ureglias liungas e cuora fetg spert.
    sentenceMeanings:
      en: The hare has long ears and runs very fast.
      de: Der Hase hat lange Ohren und rennt sehr schnell.
      it: La lepre ha le orecchie lunghe e corre molto veloce.
      fr: Le lièvre a de longues oreilles et court très vite.
    phrases:
      - rm: lieur da Pastgas
        meanings:
          en: Easter bunny
          de: Osterhase
          it: coniglio di Pasqua
          fr: lapin de Pâques
  - id: tgiern
    headword: tgiern
    pos: noun
    gender: m
    plural: corns
    pronunciation: tɕiərn
    forms:
      collective: corna
    meanings: { en: [horn], de: [Horn], it: [corno], fr: [corne] }
    sentence: Nossa caura veglia ha mo in tgiern.
    sentenceMeanings:
      en: Our old goat has only one horn.
      de: Unsere alte Ziege hat nur ein Horn.
      it: La nostra vecchia capra ha un solo corno.
      fr: Notre vieille chèvre n'a qu'une corne.
    irregularNote:
      en: The plural is *ils corns*. An animal's horns taken together are *la corna*.
      de: Der Plural lautet *ils corns*. Das Gehörn eines Tiers ist *la corna*.
      it: Il plurale è *ils corns*. Le corna di un animale, nel loro insieme, sono *la corna*.
      fr: Le pluriel est *ils corns*. Les cornes d'un animal, prises ensemble, sont *la corna*.
    evidence:
      forms: The collective corna is in Hunspell and the corpus (sin la corna), with a news count of 141.
      meaning: The dictionary glosses the phrase da tgiern as aus Horn.
  - id: catscha
    headword: catscha
    pos: noun
    gender: f
    plural: catschas
    pronunciation: ˈkatʃə
    meanings: { en: [hunt, hunting], de: [Jagd], it: [caccia], fr: [chasse] }
    sentence: Duront la catscha ha Gion viu mo ina lieur.
    sentenceMeanings:
      en: During the hunt Gion saw only one hare.
      de: Während der Jagd hat Gion nur einen Hasen gesehen.
      it: Durante la caccia Gion ha visto solo una lepre.
      fr: Pendant la chasse, Gion n'a vu qu'un lièvre.
    phrases:
      - rm: ir a catscha
        meanings:
          en: to go hunting
          de: auf die Jagd gehen
          it: andare a caccia
          fr: aller à la chasse
  - id: catschadur
    headword: catschadur
    pos: noun
    gender: m
    plural: catschadurs
    pronunciation: kətʃəˈdur
    forms:
      feminine: catschadura
      femininePlural: catschaduras
    meanings: { en: [hunter], de: [Jäger], it: [cacciatore], fr: [chasseur] }
    sentence: Il catschadur ei turnaus a casa senza camutsch.
    sentenceMeanings:
      en: The hunter came home without a chamois.
      de: Der Jäger ist ohne Gämse nach Hause zurückgekehrt.
      it: Il cacciatore è tornato a casa senza camoscio.
      fr: Le chasseur est rentré chez lui sans chamois.
  - id: sittar
    headword: sittar
    pos: verb
    pronunciation: siˈtar
    auxiliary: haver
    forms:
      present: [settel, settas, setta, sittein, sitteis, settan]
      imperfect: [sittavel, sittavas, sittava, sittavan, sittavas, sittavan]
      conditional: [sittass, sittasses, sittass, sittassen, sittasses, sittassen]
      subjunctive: [setti, setties, setti, sitteien, sitteies, settien]
      participle: [sittau, sittaus, sittada, sittai, sittadas]
      imperative: [setta, sittei]
      gerund: sittond
    meanings: { en: [to shoot], de: [schiessen], it: [sparare, abbattere], fr: [tirer, abattre] }
    hint:
      en: with a gun
      de: mit einer Waffe
      it: con un'arma
      fr: avec une arme
    sentence: Uonn ha Barla sittau siu emprem tschierv.
    sentenceForm: sittau
    sentenceMeanings:
      en: This year Barla shot her first stag.
      de: Dieses Jahr hat Barla ihren ersten Hirsch geschossen.
      it: Quest'anno Barla ha abbattuto il suo primo cervo.
      fr: Cette année, Barla a tiré son premier cerf.
    irregularNote:
      en: "The stem becomes *sett-* when stressed: *el setta*, but *nus sittein*."
      de: "Betont lautet der Stamm *sett-*: *el setta*, aber *nus sittein*."
      it: "Quando è accentata, la radice diventa *sett-*: *el setta*, ma *nus sittein*."
      fr: "Accentué, le radical devient *sett-* : *el setta*, mais *nus sittein*."
    evidence:
      forms: The corpus has setta and settan; their news counts are 245 and 104.
  - id: fugir
    headword: fugir
    pos: verb
    pronunciation: fuˈdʑir
    auxiliary: esser
    forms:
      present: [fuiel, fuis, fui, fugin, fugis, fuin]
      imperfect: [fugevel, fugevas, fugeva, fugevan, fugevas, fugevan]
      conditional: [fugess, fugesses, fugess, fugessen, fugesses, fugessen]
      subjunctive: [fuigi, fuigies, fuigi, fugîen, fugîes, fuigien]
      participle: [fugiu, fugius, fugida, fugi, fugidas]
      imperative: [fui, fugi]
      gerund: fugend
      variant: [fuias, fuian]
    meanings: { en: [to flee, to run away], de: [fliehen, flüchten], it: [fuggire, scappare], fr: [fuir, s'enfuir] }
    sentence: Il gat ha viu il tgaun ed ei fugius.
    sentenceForm: fugius
    sentenceMeanings:
      en: The cat saw the dog and ran away.
      de: Die Katze hat den Hund gesehen und ist geflohen.
      it: Il gatto ha visto il cane ed è fuggito.
      fr: Le chat a vu le chien et s'est enfui.
    irregularNote:
      en: "The stem shortens to *fui-* when stressed: *el fui*, *els fuin*, but *nus fugin*."
      de: "Betont verkürzt sich der Stamm zu *fui-*: *el fui*, *els fuin*, aber *nus fugin*."
      it: "Quando è accentata, la radice si riduce a *fui-*: *el fui*, *els fuin*, ma *nus fugin*."
      fr: "Accentué, le radical se réduit à *fui-* : *el fui*, *els fuin*, mais *nus fugin*."
    evidence:
      forms: Hunspell lists fuigi, fuigies and fuigien as verb forms beside fuiel, and no other subjunctive for these cells.
  - id: zuppar
    headword: zuppar
    pos: verb
    pronunciation: tsuˈpar
    auxiliary: haver
    forms:
      present: [zuppel, zuppas, zuppa, zuppein, zuppeis, zuppan]
      imperfect: [zuppavel, zuppavas, zuppava, zuppavan, zuppavas, zuppavan]
      conditional: [zuppass, zuppasses, zuppass, zuppassen, zuppasses, zuppassen]
      subjunctive: [zuppi, zuppies, zuppi, zuppeien, zuppeies, zuppien]
      participle: [zuppau, zuppaus, zuppada, zuppai, zuppadas]
      imperative: [zuppa, zuppei]
      gerund: zuppond
    meanings: { en: [to hide], de: [verstecken], it: [nascondere], fr: [cacher] }
    sentence: Nua ha la tatta zuppau la tschugalata? Jeu anflel nuot.
    sentenceForm: zuppau
    sentenceMeanings:
      en: Where has Grandma hidden the chocolate? I can't find anything.
      de: Wo hat die Grossmutter die Schokolade versteckt? Ich finde nichts.
      it: Dove ha nascosto il cioccolato la nonna? Non trovo niente.
      fr: Où grand-mère a-t-elle caché le chocolat ? Je ne trouve rien.
  - id: observar
    headword: observar
    pos: verb
    pronunciation: ɔbsərˈvar
    auxiliary: haver
    forms:
      present: [observel, observas, observa, observein, observeis, observan]
      imperfect: [observavel, observavas, observava, observavan, observavas, observavan]
      conditional: [observass, observasses, observass, observassen, observasses, observassen]
      subjunctive: [observi, observies, observi, observeien, observeies, observien]
      participle: [observau, observaus, observada, observai, observadas]
      imperative: [observa, observei]
      gerund: observond
    meanings: { en: [to observe, to watch], de: [beobachten], it: [osservare], fr: [observer] }
    sentence: Nus havein observau las muntanialas da lunsch.
    sentenceForm: observau
    sentenceMeanings:
      en: We watched the marmots from a distance.
      de: Wir haben die Murmeltiere von Weitem beobachtet.
      it: Abbiamo osservato le marmotte da lontano.
      fr: Nous avons observé les marmottes de loin.
note:
  kind: culture
  titles:
    en: September is for hunting
    de: Der September gehört der Jagd
    it: Settembre, mese di caccia
    fr: Septembre, le mois de la chasse
  body:
    en: "For 21 days in September, some 5,000 people in Graubünden go after red deer, roe deer and chamois, and many in the Surselva save their holidays for the *catscha*. There are no private hunting grounds: whoever passes the exam and buys a licence may hunt across the canton, outside the reserves. The *capricorn* on the canton's coat of arms was wiped out here in the 17th century and reintroduced from 1920."
    de: "An 21 Tagen im September jagen in Graubünden rund 5000 Menschen Hirsch, Reh und Gämse, und viele in der Surselva sparen ihre Ferien für die *catscha* auf. Private Reviere gibt es nicht: Wer die Prüfung besteht und ein Patent löst, darf ausserhalb der Schutzgebiete im ganzen Kanton jagen. Der *capricorn*, das Bündner Wappentier, wurde hier im 17. Jahrhundert ausgerottet und ab 1920 wieder angesiedelt."
    it: "Per 21 giorni, in settembre, circa 5000 persone cacciano nei Grigioni cervi, caprioli e camosci, e in Surselva molti riservano le ferie alla *catscha*. Non esistono riserve private: chi supera l'esame e acquista la patente può cacciare in tutto il cantone, fuori dalle zone protette. Il *capricorn*, che figura sullo stemma cantonale, fu sterminato qui nel Seicento e reintrodotto a partire dal 1920."
    fr: "Pendant 21 jours en septembre, quelque 5000 personnes chassent le cerf, le chevreuil et le chamois aux Grisons, et en Surselva beaucoup réservent leurs vacances à la *catscha*. Il n'y a pas de chasses privées : qui réussit l'examen et achète un permis peut chasser dans tout le canton, hors des réserves. Le *capricorn* des armoiries cantonales a été exterminé ici au XVIIe siècle, puis réintroduit dès 1920."
  examples:
    - rm: Il settember ei mia sora ida a catscha.
      meanings:
        en: In September my sister went hunting.
        de: Im September ist meine Schwester auf die Jagd gegangen.
        it: In settembre mia sorella è andata a caccia.
        fr: En septembre, ma sœur est allée à la chasse.
