id: music
subtitles:
  en: Music and singing
  de: Musik und Gesang
  it: Musica e canto
  fr: La musique et le chant
words:
  - id: musica
    headword: musica
    pos: noun
    gender: f
    plural: musicas
    pronunciation: ˈmuzikə
    meanings: { en: [music], de: [Musik], it: [musica], fr: [musique] }
    sentence: Tgei musica teidlas ti egl auto?
    sentenceMeanings:
      en: What music do you listen to in the car?
      de: Welche Musik hörst du im Auto?
      it: Che musica ascolti in macchina?
      fr: Quelle musique écoutes-tu en voiture ?
    phrases:
      - rm: far musica
        meanings:
          en: to make music
          de: musizieren
          it: fare musica
          fr: faire de la musique
      - rm: uniun da musica
        meanings:
          en: brass band
          de: Musikverein
          it: banda musicale
          fr: fanfare
  - id: chor
    headword: chor
    pos: noun
    gender: m
    plural: chors
    pronunciation: kɔr
    meanings: { en: [choir], de: [Chor], it: [coro], fr: [chœur, chorale] }
    sentence: Pil concert duvrass nies chor aunc dus umens.
    sentenceMeanings:
      en: Our choir could do with two more men for the concert.
      de: Für das Konzert bräuchte unser Chor noch zwei Männer.
      it: Per il concerto il nostro coro avrebbe bisogno di altri due uomini.
      fr: Pour le concert, notre chœur aurait besoin de deux hommes de plus.
  - id: cantar
    headword: cantar
    pos: verb
    pronunciation: kənˈtar
    auxiliary: haver
    forms:
      present: [contel, contas, conta, cantein, canteis, contan]
      imperfect: [cantavel, cantavas, cantava, cantavan, cantavas, cantavan]
      conditional: [cantass, cantasses, cantass, cantassen, cantasses, cantassen]
      subjunctive: [conti, conties, conti, canteien, canteies, contien]
      participle: [cantau, cantaus, cantada, cantai, cantadas]
      imperative: [conta, cantei]
      gerund: cantond
    meanings: { en: [to sing], de: [singen], it: [cantare], fr: [chanter] }
    sentence: Mes geniturs contan omisdus el chor.
    sentenceForm: contan
    sentenceMeanings:
      en: My parents both sing in the choir.
      de: Meine Eltern singen beide im Chor.
      it: I miei genitori cantano entrambi nel coro.
      fr: Mes parents chantent tous les deux dans le chœur.
    irregularNote:
      en: "The stem changes when stressed: *jeu contel*, *el conta*, but *nus cantein*."
      de: "Der Stamm ändert sich, wenn er betont ist: *jeu contel*, *el conta*, aber *nus cantein*."
      it: "La radice cambia quando è accentata: *jeu contel*, *el conta*, ma *nus cantein*."
      fr: "Le radical change sous l'accent : *jeu contel*, *el conta*, mais *nus cantein*."
  - id: canzun
    headword: canzun
    pos: noun
    gender: f
    plural: canzuns
    pronunciation: kənˈtsun
    meanings: { en: [song], de: [Lied], it: [canzone], fr: [chanson] }
    sentence: Cantasses ti aunc ina canzun per nus?
    sentenceMeanings:
      en: Would you sing one more song for us?
      de: Würdest du noch ein Lied für uns singen?
      it: Canteresti ancora una canzone per noi?
      fr: Chanterais-tu encore une chanson pour nous ?
    phrases:
      - rm: adina la medema canzun
        meanings:
          en: always the same old story
          de: immer die gleiche Leier
          it: sempre la solita musica
          fr: toujours la même chanson
  - id: cant
    headword: cant
    pos: noun
    gender: m
    plural: cants
    pronunciation: kant
    meanings: { en: [singing], de: [Gesang], it: [canto], fr: [chant] }
    sentence: La primavera audel jeu bugen il cant dils utschals.
    sentenceMeanings:
      en: In spring I love to hear the singing of the birds.
      de: Im Frühling höre ich gern den Gesang der Vögel.
      it: In primavera mi piace sentire il canto degli uccelli.
      fr: Au printemps, j'aime entendre le chant des oiseaux.
    phrases:
      - rm: fiasta da cant
        meanings:
          en: choir festival
          de: Gesangsfest
          it: festa di canto
          fr: fête de chant
  - id: cantadur
    headword: cantadur
    pos: noun
    gender: m
    plural: cantadurs
    pronunciation: kəntəˈdur
    forms:
      feminine: cantadura
      femininePlural: cantaduras
    meanings: { en: [singer], de: [Sänger], it: [cantante, corista], fr: [chanteur, choriste] }
    sentence: Quei giuven cantadur ha ina fetg biala vusch.
    sentenceMeanings:
      en: That young singer has a very fine voice.
      de: Dieser junge Sänger hat eine sehr schöne Stimme.
      it: Quel giovane cantante ha una voce molto bella.
      fr: Ce jeune chanteur a une très belle voix.
  - id: dirigent
    headword: dirigent
    pos: noun
    gender: m
    plural: dirigents
    pronunciation: diriˈdʑɛnt
    forms:
      feminine: dirigenta
      femininePlural: dirigentas
    meanings: { en: [conductor], de: [Dirigent], it: [direttore d'orchestra, maestro del coro], fr: [chef d'orchestre, chef de chœur] }
    hint:
      en: leads singers or musicians
      de: leitet Sänger oder Musiker
      it: guida chi canta o suona
      fr: à la tête de chanteurs ou de musiciens
    sentence: Il dirigent aulza il maun ed il chor entscheiva.
    sentenceMeanings:
      en: The conductor raises his hand and the choir begins.
      de: Der Dirigent hebt die Hand, und der Chor beginnt.
      it: Il maestro alza la mano e il coro comincia.
      fr: Le chef lève la main et le chœur commence.
  - id: concert
    headword: concert
    pos: noun
    gender: m
    plural: concerts
    pronunciation: kɔnˈtsɛrt
    meanings: { en: [concert], de: [Konzert], it: [concerto], fr: [concert] }
    sentence: Il chor dat dumengia in concert en baselgia.
    sentenceMeanings:
      en: The choir is giving a concert in the church on Sunday.
      de: Der Chor gibt am Sonntag ein Konzert in der Kirche.
      it: Domenica il coro dà un concerto in chiesa.
      fr: Dimanche, le chœur donne un concert à l'église.
  - id: sunar
    headword: sunar
    pos: verb
    pronunciation: suˈnar
    auxiliary: haver
    forms:
      present: [sunel, sunas, suna, sunein, suneis, sunan]
      imperfect: [sunavel, sunavas, sunava, sunavan, sunavas, sunavan]
      conditional: [sunass, sunasses, sunass, sunassen, sunasses, sunassen]
      subjunctive: [suni, sunies, suni, suneien, suneies, sunien]
      participle: [sunau, sunaus, sunada, sunai, sunadas]
      imperative: [suna, sunei]
      gerund: sunond
    meanings: { en: [to play], de: [spielen], it: [suonare], fr: [jouer] }
    hint:
      en: a musical instrument
      de: ein Musikinstrument
      it: uno strumento musicale
      fr: de la musique
    sentence: Jeu sunass bugen ghitara sco ti.
    sentenceForm: sunass
    sentenceMeanings:
      en: I would love to play the guitar like you.
      de: Ich würde gern Gitarre spielen wie du.
      it: Mi piacerebbe suonare la chitarra come te.
      fr: J'aimerais jouer de la guitare comme toi.
  - id: instrument
    headword: instrument
    pos: noun
    gender: m
    plural: instruments
    pronunciation: inʃtruˈmɛnt
    meanings: { en: [instrument], de: [Instrument], it: [strumento], fr: [instrument] }
    sentence: En nossa famiglia suna mintgin in instrument.
    sentenceMeanings:
      en: In our family everyone plays an instrument.
      de: In unserer Familie spielt jeder ein Instrument.
      it: Nella nostra famiglia ognuno suona uno strumento.
      fr: Dans notre famille, chacun joue d'un instrument.
  - id: clavazin
    headword: clavazin
    pos: noun
    gender: m
    plural: clavazins
    pronunciation: kləvəˈtsin
    meanings: { en: [piano], de: [Klavier], it: [pianoforte], fr: [piano] }
    sentence: Quater umens han purtau il clavazin en stiva.
    sentenceMeanings:
      en: Four men carried the piano into the living room.
      de: Vier Männer haben das Klavier in die Stube getragen.
      it: Quattro uomini hanno portato il pianoforte in soggiorno.
      fr: Quatre hommes ont porté le piano au salon.
  - id: ghitara
    headword: ghitara
    pos: noun
    gender: f
    plural: ghitaras
    pronunciation: ɡiˈtarə
    meanings: { en: [guitar], de: [Gitarre], it: [chitarra], fr: [guitare] }
    sentence: Andri sesa sper il fiug e suna ghitara.
    sentenceMeanings:
      en: Andri is sitting by the fire playing the guitar.
      de: Andri sitzt am Feuer und spielt Gitarre.
      it: Andri siede accanto al fuoco e suona la chitarra.
      fr: Andri est assis près du feu et joue de la guitare.
  - id: gegia
    headword: gegia
    pos: noun
    gender: f
    plural: gegias
    pronunciation: ˈdʑedʑə
    meanings: { en: [violin], de: [Geige, Violine], it: [violino], fr: [violon] }
    sentence: Cu Nina suna gegia, va il gat sut il letg.
    sentenceMeanings:
      en: When Nina plays the violin, the cat goes under the bed.
      de: Wenn Nina Geige spielt, geht die Katze unters Bett.
      it: Quando Nina suona il violino, il gatto va sotto il letto.
      fr: Quand Nina joue du violon, le chat va sous le lit.
  - id: melodia
    headword: melodia
    pos: noun
    gender: f
    plural: melodias
    pronunciation: məlɔˈdiə
    meanings: { en: [tune, melody], de: [Melodie], it: [melodia], fr: [mélodie] }
    sentence: Jeu enconuschel la melodia, denton buc ils plaids.
    sentenceMeanings:
      en: I know the tune, but not the words.
      de: Ich kenne die Melodie, aber nicht den Text.
      it: Conosco la melodia, ma non le parole.
      fr: Je connais la mélodie, mais pas les paroles.
  - id: saltar
    headword: saltar
    pos: verb
    pronunciation: səlˈtar
    auxiliary: haver
    forms:
      present: [saultel, saultas, saulta, saltein, salteis, saultan]
      imperfect: [saltavel, saltavas, saltava, saltavan, saltavas, saltavan]
      conditional: [saltass, saltasses, saltass, saltassen, saltasses, saltassen]
      subjunctive: [saulti, saulties, saulti, salteien, salteies, saultien]
      participle: [saltau, saltaus, saltada, saltai, saltadas]
      imperative: [saulta, saltei]
      gerund: saltond
    meanings: { en: [to dance], de: [tanzen], it: [ballare], fr: [danser] }
    sentence: Tgei biala musica! Lesses ti saltar cun mei?
    sentenceMeanings:
      en: What lovely music! Would you like to dance with me?
      de: Was für schöne Musik! Möchtest du mit mir tanzen?
      it: Che bella musica! Vorresti ballare con me?
      fr: Quelle belle musique ! Voudrais-tu danser avec moi ?
    irregularNote:
      en: "The stem changes when stressed: *jeu saultel*, *el saulta*, but *nus saltein*."
      de: "Der Stamm ändert sich, wenn er betont ist: *jeu saultel*, *el saulta*, aber *nus saltein*."
      it: "La radice cambia quando è accentata: *jeu saultel*, *el saulta*, ma *nus saltein*."
      fr: "Le radical change sous l'accent : *jeu saultel*, *el saulta*, mais *nus saltein*."
  - id: uniun
    headword: uniun
    pos: noun
    gender: f
    plural: uniuns
    pronunciation: uˈnjun
    meanings: { en: [club, association, union], de: [Verein, Vereinigung, Union], it: [associazione, circolo, unione], fr: [association, club, union] }
    sentence: Ils giuvens dil vitg han fundau in'uniun da sport.
    sentenceMeanings:
      en: The young people of the village have founded a sports club.
      de: Die Jungen des Dorfes haben einen Sportverein gegründet.
      it: I giovani del villaggio hanno fondato un'associazione sportiva.
      fr: Les jeunes du village ont fondé une association sportive.
  - id: commember
    headword: commember
    pos: noun
    gender: m
    plural: commembers
    pronunciation: kɔˈmɛmbər
    forms:
      feminine: commembra
      femininePlural: commembras
    meanings: { en: [member], de: [Mitglied], it: [membro, socio], fr: [membre] }
    sentence: Mintga commember dall'uniun paga tschunconta francs ad onn.
    sentenceMeanings:
      en: Each member of the club pays fifty francs a year.
      de: Jedes Mitglied des Vereins zahlt fünfzig Franken pro Jahr.
      it: Ogni membro dell'associazione paga cinquanta franchi all'anno.
      fr: Chaque membre de l'association paie cinquante francs par an.
  - id: sala
    headword: sala
    pos: noun
    gender: f
    plural: salas
    pronunciation: ˈsalə
    meanings: { en: [hall], de: [Saal], it: [sala], fr: [salle] }
    hint:
      en: a large room for events
      de: ein grosser Raum für Anlässe
      it: un grande locale per eventi
      fr: une grande pièce pour les fêtes et les spectacles
    sentence: In'ura avon il concert era la sala gia pleina.
    sentenceMeanings:
      en: An hour before the concert the hall was already full.
      de: Eine Stunde vor dem Konzert war der Saal schon voll.
      it: Un'ora prima del concerto la sala era già piena.
      fr: Une heure avant le concert, la salle était déjà pleine.
note:
  kind: culture
  titles:
    en: A valley of choirs
    de: Ein Tal der Chöre
    it: Una valle di cori
    fr: Une vallée de chœurs
  body:
    en: "Even small villages in the Surselva often have a *chor*, and a brass band too. Choral singing took root in the 19th century: the men's choir *Ligia Grischa* was founded in 1852 to promote Romansh song. Choirs rehearse through the winter for their annual *concert* and meet at the *fiasta da cant* to sing before a jury. For a newcomer, joining one is a quick way into the language and the village."
    de: "Selbst kleine Dörfer der Surselva haben oft einen *chor* und dazu eine Blasmusik. Der Chorgesang fasste im 19. Jahrhundert Fuss: Der Männerchor *Ligia Grischa* wurde 1852 gegründet, um das romanische Lied zu fördern. Die Chöre proben den Winter über für ihr jährliches *concert* und treffen sich an der *fiasta da cant*, um vor einer Jury zu singen. Wer neu ist und mitsingt, findet rasch in die Sprache und ins Dorf."
    it: "In Surselva anche i piccoli villaggi hanno spesso un *chor*, e pure una banda. Il canto corale mise radici nell'Ottocento: il coro maschile *Ligia Grischa* fu fondato nel 1852 per promuovere la canzone romancia. I cori provano tutto l'inverno per il loro *concert* annuale e si ritrovano alla *fiasta da cant* per cantare davanti a una giuria. Per chi arriva da fuori, il coro è una via rapida verso la lingua e il villaggio."
    fr: "En Surselva, même les petits villages ont souvent un *chor*, ainsi qu'une fanfare. Le chant choral s'est implanté au XIXe siècle : le chœur d'hommes *Ligia Grischa* a été fondé en 1852 pour promouvoir la chanson romanche. Les chœurs répètent tout l'hiver pour leur *concert* annuel et se retrouvent à la *fiasta da cant* pour chanter devant un jury. Pour un nouveau venu, c'est un raccourci vers la langue et le village."
  examples:
    - rm: Nies chor conta canzuns romontschas.
      meanings:
        en: Our choir sings Romansh songs.
        de: Unser Chor singt romanische Lieder.
        it: Il nostro coro canta canzoni in romancio.
        fr: Notre chœur chante des chansons romanches.
    - rm: Il zercladur mein nus alla fiasta da cant.
      meanings:
        en: In June we are going to the choir festival.
        de: Im Juni gehen wir ans Gesangsfest.
        it: In giugno andiamo alla festa di canto.
        fr: En juin, nous allons à la fête de chant.
