intro:
  en: "Sursilvan spelling is fairly regular once you know a handful of letter groups. Every word in the course comes with a phonetic transcription, and this guide explains its signs. The transcriptions are derived by rule and speech varies from village to village, so let local voices have the last word."
  de: "Die surselvische Schreibung ist recht regelmässig, sobald du eine Handvoll Buchstabengruppen kennst. Zu jedem Wort im Kurs gehört eine Lautschrift, deren Zeichen hier erklärt sind. Sie ist nach Regeln abgeleitet, und jedes Dorf klingt etwas anders: Das letzte Wort haben die Einheimischen."
  it: "L'ortografia sursilvana è piuttosto regolare, una volta imparati alcuni gruppi di lettere. Ogni parola del corso ha una trascrizione fonetica, e questa guida ne spiega i segni. Le trascrizioni sono ricavate da regole e la pronuncia cambia di paese in paese: lascia l'ultima parola alla gente del posto."
  fr: "L'orthographe du sursilvan est assez régulière dès que vous connaissez quelques groupes de lettres. Chaque mot du cours a sa transcription phonétique, dont ce guide explique les signes. Les transcriptions sont déduites de règles et la prononciation varie d'un village à l'autre : laissez le dernier mot aux gens du pays."

groups:
  - id: surprises
    titles:
      en: "Spellings that surprise"
      de: "Überraschende Schreibungen"
      it: "Grafie che sorprendono"
      fr: "Les graphies qui surprennent"
    sounds:
      - id: tg
        ipa: tɕ
        spellings: [tg]
        examples: [tgaun, tgei, notg]
        descriptions:
          en: "Close to the start of “cheese”, but lighter: keep the tip of your tongue behind your lower teeth and spread your lips. It is one sound, never t plus g, even at the end of a word."
          de: "Fast wie tj in «tja» oder tch in «Hütchen»: Die Zungenspitze bleibt hinter den unteren Zähnen, die Lippen sind breit. Es ist ein einziger Laut, nie t plus g, auch am Wortende."
          it: "A metà tra la c di «ciao» e il chi di «chiave»: tieni la punta della lingua dietro i denti inferiori. È un suono solo, mai t più g, anche in fine di parola."
          fr: "Proche du début de « tiens » dit très vite, avec un léger chuintement : gardez la pointe de la langue derrière les dents du bas. C'est un seul son, jamais t plus g, même en fin de mot."
      - id: soft-g
        ipa: dʑ
        spellings: [g, gi]
        examples: [bugen, gidar, baselgia]
        descriptions:
          en: "A light version of the j in “jeep”: the sound of tg with the voice added. It is written g before e and i, and gi before other vowels, where the i is silent."
          de: "Wie ein eng verbundenes dj in «Nadja», das stimmhafte Gegenstück zu tg. Vor e und i steht g; vor anderen Vokalen steht gi, und das i bleibt stumm."
          it: "Simile alla g di «giro», ma più leggera, verso il ghi di «ghiaccio». Si scrive come in italiano: g davanti a e, i e gi davanti alle altre vocali."
          fr: "Proche du début de « dieu » dit très vite : c'est tg avec la voix. Il s'écrit g devant e et i, et gi, avec un i muet, devant les autres voyelles."
      - id: tsch
        ipa: tʃ
        spellings: [tsch]
        examples: [tschun, tscheina, romontsch]
        descriptions:
          en: "The ch of “church”, with the lips pushed forward. It sounds darker than tg, and Sursilvan keeps the two apart."
          de: "Wie in «deutsch», mit vorgestülpten Lippen. Es klingt dunkler als tg, und das Sursilvan hält die beiden auseinander."
          it: "La c di «cena», con le labbra in avanti: quattro lettere per un suono solo. È più cupa di tg, e il sursilvano le tiene distinte."
          fr: "Le tch de « tchèque », lèvres en avant. Il est plus sombre que tg, et le sursilvan ne confond pas les deux."
      - id: voiceless-sch
        ipa: ʃ
        spellings: [sch, s]
        examples: [cudisch, scola, star]
        descriptions:
          en: "The sh of “ship”, written sch. A plain s also sounds like this before c, p, t and tg, so *scola* begins with “shk”. The same goes for s before l and m."
          de: "Wie in «Schule». Auch s klingt vor c, p, t und tg so, selbst im Wortinnern, wie im schweizerdeutschen «Fäscht». Dasselbe gilt vor l und m."
          it: "La sc di «scena»: sch non si legge mai come in «schema». Suona così anche la s davanti a c, p, t e tg, un po' come in napoletano. Lo stesso vale davanti a l e m."
          fr: "Le ch de « chat », écrit sch. Un simple s se prononce de même devant c, p, t et tg : *scola* commence par « chk ». C'est aussi le cas devant l et m."
      - id: voiced-sch
        ipa: ʒ
        spellings: [sch, s]
        examples: [caschiel, cuschina, sbagl]
        descriptions:
          en: "The s of “measure”. It is the second sound of sch, and only the transcription tells you which one a word has. A plain s also sounds like this before b, d, g and v."
          de: "Stimmhaft wie das j im französischen «jour». Ob sch so oder wie in «Schule» klingt, verrät dir nur die Lautschrift. Auch s vor b, d, g und v wird so gesprochen."
          it: "La j di «abat-jour». È il secondo suono di sch, e solo la trascrizione ti dice quale dei due usare. Suona così anche la s davanti a b, d, g e v."
          fr: "Le j de « jour ». C'est le second son de sch, et seule la transcription vous dit lequel employer. Un simple s se prononce de même devant b, d, g et v."
      - id: gl
        ipa: ʎ
        spellings: [gl, gli]
        examples: [glina, fegl, famiglia]
        descriptions:
          en: "Like the lli of “million”, merged into one sound, with no g. You hear it before i and at the end of a word; elsewhere gl is usually as in “glad”."
          de: "Ein l und ein j, zu einem Laut verschmolzen, etwa wie in «brillant»; ein g hörst du nicht. So klingt gl vor i und am Wortende, sonst meist wie in «Glas»."
          it: "Il gli di «figlio». In sursilvano può chiudere la parola, scritto gl: non aggiungere una vocale. Davanti a vocali diverse da i, di solito gl si legge come in «gloria»."
          fr: "Un l mouillé, proche du li de « million » fondu en un seul son, sans g. Vous l'entendez devant i et en fin de mot ; ailleurs, gl se lit en général comme dans « glace »."
      - id: gn
        ipa: ɲ
        spellings: [gn]
        examples: [vegnir, pign, muntogna]
        descriptions:
          en: "Like the ny of “canyon”, merged into one sound, with no g. It can also end a word."
          de: "Wie in «Champagner»: n und j verschmelzen, ein g hörst du nicht. Der Laut kann auch am Wortende stehen."
          it: "La gn di «montagna», ma non rafforzata. Può anche chiudere la parola."
          fr: "Le gn de « montagne ». Il peut terminer un mot sans être suivi d'un e."
      - id: ts
        ipa: ts
        spellings: [z, zz, c]
        examples: [oz, canzun, december]
        descriptions:
          en: "The ts of “cats”, even at the start of a word; z never sounds as in “zoo”. The letter c has the same sound before e and i."
          de: "Wie das z in «Zeit». Auch c klingt vor e und i so, wie in «Celsius»."
          it: "La z sorda di «marzo». Suona così anche la c davanti a e, i: mai come in «dicembre»."
          fr: "Le ts de « tsar » : z ne se lit pas comme dans « zéro ». La lettre c a le même son devant e et i."

  - id: stress
    titles:
      en: "Stress"
      de: "Betonung"
      it: "L'accento"
      fr: "L'accent tonique"
    sounds:
      - id: stress
        ipa: ˈ
        spellings: []
        examples: [casa, luvrar, cudisch]
        descriptions:
          en: "This mark stands before the stressed syllable; words of one syllable have none. The stress is nearly always on the last syllable or the one before, and spelling rarely shows which."
          de: "Dieses Zeichen steht vor der betonten Silbe; einsilbige Wörter haben keines. Betont wird fast immer die letzte oder die vorletzte Silbe; welche, zeigt die Schreibung selten."
          it: "Questo segno precede la sillaba accentata; i monosillabi non lo portano. Quasi tutte le parole sono tronche o piane, ma di solito la grafia non segna l'accento."
          fr: "Ce signe précède la syllabe accentuée ; les monosyllabes n'en ont pas. L'accent tombe presque toujours sur la dernière ou l'avant-dernière syllabe : marquez-le plus nettement qu'en français."

  - id: vowels
    titles:
      en: "Vowels"
      de: "Vokale"
      it: "Vocali"
      fr: "Voyelles"
    sounds:
      - id: schwa
        ipa: ə
        spellings: [a, e]
        examples: [mumma, vegnir, quater]
        descriptions:
          en: "The weak a of “sofa” and “about”. Both a and e usually fade to this sound when they are not stressed."
          de: "Der Murmellaut am Ende von «bitte», etwas näher beim a. Unbetontes a und unbetontes e klingen meist beide so."
          it: "Una vocale debole e indistinta, tra a ed e, come le finali del napoletano. Fuori accento, a ed e di solito si riducono entrambe a questo suono."
          fr: "Proche du e de « le », mais sans arrondir les lèvres. Hors de l'accent, a et e se réduisent en général à ce son, qui reste audible en fin de mot."
      - id: a
        ipa: a
        spellings: [a]
        examples: [bab, casa, latg]
        descriptions:
          en: "A stressed a is open and bright, between the vowels of “cat” and “father”. It never sounds as in “late”."
          de: "Betontes a klingt hell wie in «Mann» oder «Tal», nicht gegen o verdunkelt."
          it: "La a accentata è quella di «casa»."
          fr: "Le a accentué est celui de « patte »."
      - id: closed-e
        ipa: e
        spellings: [e, é]
        examples: [sera, fegl, ner]
        descriptions:
          en: "A closed e: the vowel of “day” without the glide at the end, as in Scotland. A plain e can be closed or open, so check the transcription; é is always closed."
          de: "Geschlossenes e wie in «See», oft aber kürzer. Ein einfaches e kann geschlossen oder offen sein; é ist immer geschlossen."
          it: "La e chiusa di «sera». Come in italiano, la semplice e può essere chiusa o aperta; é è sempre chiusa."
          fr: "Le é d'« été ». Il s'écrit le plus souvent sans accent : seule la transcription vous dit alors si le e est fermé ou ouvert."
      - id: open-e
        ipa: ɛ
        spellings: [e, è]
        examples: [dent, verd, pèsch]
        descriptions:
          en: "An open e, as in “bed”. It is usually written e, and è in a few words."
          de: "Offenes e wie in «Bett» oder «Bär». Geschrieben wird meist e, in wenigen Wörtern è."
          it: "La e aperta di «bello». Di solito si scrive e, in poche parole è."
          fr: "Le è de « mère », écrit e ou, dans quelques mots, è. Devant n ou m, il ne devient jamais nasal."
      - id: i
        ipa: i
        spellings: [i]
        examples: [ti, vin, vitg]
        descriptions:
          en: "The vowel of “see”, often shorter. It never sounds as in “time”."
          de: "Wie in «Kino», oft aber kürzer."
          it: "La i di «vino»."
          fr: "Le i de « lit ». Il n'est jamais nasal : *vin* rime avec « fine »."
      - id: closed-o
        ipa: o
        spellings: [o]
        examples: [cor, notg]
        descriptions:
          en: "A closed o: the vowel of “go” without the glide at the end, as in Scotland. It is much rarer than the open o."
          de: "Geschlossenes o wie in «Ofen». Es ist viel seltener als das offene o."
          it: "La o chiusa di «sole». È molto più rara di quella aperta."
          fr: "Le o fermé de « mot ». Il est bien plus rare que le o ouvert."
      - id: open-o
        ipa: ɔ
        spellings: [o]
        examples: [onn, grond, scola]
        descriptions:
          en: "An open o, as in British “hot” or American “law”. This is the usual sound of the letter."
          de: "Offenes o wie in «Sonne». So klingt der Buchstabe fast immer, auch wenn der Vokal lang ist."
          it: "La o aperta di «cosa». È il suono abituale di questa lettera."
          fr: "Le o ouvert de « porte », son habituel de cette lettre. Il n'est jamais nasal : *onn* rime avec « bonne »."
      - id: u
        ipa: u
        spellings: [u]
        examples: [dus, tut, mumma]
        descriptions:
          en: "Between the vowels of “put” and “food”. It never sounds as in “cup” or “cute”."
          de: "Wie in «Mutter» oder «gut»."
          it: "La u di «luna»."
          fr: "Le ou de « tout », jamais le u de « tu »."

  - id: diphthongs
    titles:
      en: "Diphthongs"
      de: "Diphthonge"
      it: "Dittonghi"
      fr: "Diphtongues"
    sounds:
      - id: au
        ipa: aw
        spellings: [au]
        examples: [paun, aua, tgau]
        descriptions:
          en: "The ow of “now”, not the au of “autumn”."
          de: "Wie in «Haus»."
          it: "Come in «causa»."
          fr: "Un a qui glisse vers ou en une seule syllabe, comme dans « waouh ». Ne le lisez jamais o."
      - id: ai
        ipa: aj
        spellings: [ai]
        examples: [mai, plaid]
        descriptions:
          en: "The sound of “eye”, not the ai of “rain”."
          de: "Wie in «Mai»."
          it: "Come in «mai»."
          fr: "Comme dans « ail », jamais comme dans « mais »."
      - id: ei
        ipa: ɛj
        spellings: [ei]
        examples: [treis, meisa, neiv]
        descriptions:
          en: "The e of “bed” gliding into y, like a broad “day”. In parts of the Surselva it comes close to “eye”."
          de: "Ein offenes e, das zu i gleitet, etwa wie in «hey». In Teilen der Surselva nähert es sich dem deutschen ei."
          it: "Come in «sei», con la e aperta. In alcune zone della Surselva si avvicina ad ai."
          fr: "Comme dans « soleil ». Dans certains villages de la Surselva, il se rapproche d'« ail »."
      - id: eu
        ipa: ɛw
        spellings: [eu]
        examples: [jeu, cheu, leu]
        descriptions:
          en: "The e of “bed” gliding into w, like “well” in a London accent. It never sounds like “you”."
          de: "Ein offenes e, das zu u gleitet, wie im berndeutschen «Wäut» für «Welt». Nie wie in «neu»."
          it: "Come in «euro», con la e aperta."
          fr: "Un è qui glisse vers ou en une seule syllabe. Ce n'est jamais le eu de « jeu »."
      - id: ia
        ipa: ja
        spellings: [ia]
        examples: [tiara, siat, bia]
        descriptions:
          en: "Like the start of “yard”: the i is only a glide and the a carries the weight."
          de: "Wie «ja»: Das i ist nur ein Gleitlaut, das Gewicht liegt auf dem a."
          it: "Come in «piano», con l'accento sulla a."
          fr: "Comme dans « piano », en une seule syllabe."
      - id: ie
        ipa: iə
        spellings: [ie, ia]
        examples: [bien, iev, via]
        descriptions:
          en: "An i fading into a weak vowel, like British “ear” with no r. It is written ie, or ia at the end of a word when the i is stressed."
          de: "Wie im schweizerdeutschen «lieb», also kein langes i. Geschrieben wird ie oder, am Wortende mit betontem i, auch ia."
          it: "Una i che sfuma in una vocale debole: qui pesa la i, non la e come in «piede». Si scrive ie oppure, in fine di parola, ia con la i accentata."
          fr: "Un i net suivi d'un e très faible, sans coupure : *bien* ne se lit pas comme en français. Il s'écrit ie ou, en fin de mot, ia avec l'accent sur le i."
      - id: falling-iu
        ipa: iw
        spellings: [iu]
        examples: [miu, tiu]
        descriptions:
          en: "A short “ee” gliding into w, like “ew!” said in disgust. This is the usual sound of iu at the end of a word."
          de: "Ein betontes i, das zu u gleitet, wie im berndeutschen «viu» für «viel». So klingt iu meist am Wortende."
          it: "Una i accentata che scivola verso la u, quasi come «mio» detto in fretta. È il suono abituale di iu in fine di parola."
          fr: "Un i qui glisse vers ou en une seule syllabe. C'est le son habituel de iu en fin de mot."
      - id: rising-iu
        ipa: ju
        spellings: [iu]
        examples: [staziun, liung]
        descriptions:
          en: "Like “you”, with the weight on the u. You hear it above all in the ending *-iun*."
          de: "Wie in «jung», mit dem Gewicht auf dem u. Du hörst es vor allem in der Endung *-iun*."
          it: "Come in «fiume». Lo senti soprattutto nella terminazione *-iun*."
          fr: "Comme dans « sioux ». Vous l'entendez surtout dans la terminaison *-iun*."
      - id: uo
        ipa: uə
        spellings: [uo, ua]
        examples: [buob, cuolm, nuot]
        descriptions:
          en: "A u fading into a weak vowel, like British “tour” with no r. It is written uo, or ua at the end of a word when the u is stressed."
          de: "Wie im schweizerdeutschen «Bueb». Geschrieben wird uo oder, am Wortende mit betontem u, auch ua."
          it: "Una u che sfuma in una vocale debole: qui pesa la u, non la o come in «buono». Si scrive uo oppure, in fine di parola, ua con la u accentata."
          fr: "Un ou net suivi d'un e très faible, sans coupure. Il s'écrit uo ou, en fin de mot, ua avec l'accent sur le u."

  - id: consonants
    titles:
      en: "The other consonants"
      de: "Die übrigen Konsonanten"
      it: "Le altre consonanti"
      fr: "Les autres consonnes"
    sounds:
      - id: p
        ipa: p
        spellings: [p, pp, b]
        examples: [paun, crap, bab]
        descriptions:
          en: "As in “spin”, without a puff of air. A b at the end of a word sounds the same."
          de: "Wie in «Oper», ohne Hauch. Auch b klingt am Wortende so, wie in «Laub»."
          it: "Come in «pane». Suona così anche la b in fine di parola."
          fr: "Comme dans « pain ». Un b en fin de mot se prononce de même."
      - id: b
        ipa: b
        spellings: [b]
        examples: [bien, buca, beiber]
        descriptions:
          en: "As in “bed”. At the end of a word it turns into p."
          de: "Wie in «Liebe», auch am Wortanfang stimmhaft. Am Wortende wird es zu p."
          it: "Come in «bene». In fine di parola diventa p."
          fr: "Comme dans « bon ». En fin de mot, il devient p."
      - id: t
        ipa: t
        spellings: [t, tt, d]
        examples: [tut, treis, grond]
        descriptions:
          en: "As in “stop”, without a puff of air. A d at the end of a word sounds the same."
          de: "Wie in «Vater», ohne Hauch. Auch d klingt am Wortende so, wie in «Rad»."
          it: "Come in «tre». Suona così anche la d in fine di parola."
          fr: "Comme dans « tour ». En fin de mot, t et d ne sont pas muets : tous deux se prononcent t."
      - id: d
        ipa: d
        spellings: [d]
        examples: [di, dus, gidar]
        descriptions:
          en: "As in “day”. At the end of a word it turns into t."
          de: "Wie in «Ader», auch am Wortanfang stimmhaft. Am Wortende wird es zu t."
          it: "Come in «due». In fine di parola diventa t."
          fr: "Comme dans « deux ». En fin de mot, il devient t."
      - id: k
        ipa: k
        spellings: [c, cc, ch, q, g]
        examples: [casa, cheu, fiug]
        descriptions:
          en: "As in “skin”. It is written c, but ch before e and i, as in “chemist”, and q before the sound w. A final g after a vowel sounds the same."
          de: "Ein k ohne Hauch und ohne Kratzen. Geschrieben wird c, in qu ein q und vor e und i ch, das nie wie in «ich» oder «ach» klingt. Auch g nach einem Vokal wird am Wortende zu k."
          it: "La c di «casa», scritta come in italiano: c, ch davanti a e, i, e q nel gruppo qu. Suona così anche la g finale dopo una vocale."
          fr: "Le c de « car ». Il s'écrit c, q dans le groupe qu, et ch devant e et i, comme dans « orchestre ». Un g final après une voyelle se prononce de même."
      - id: hard-g
        ipa: ɡ
        spellings: [g, gh]
        examples: [grond, gat, lungatg]
        descriptions:
          en: "As in “go”. It is written g before a, o, u and r, and gh before e and i, as in “spaghetti”."
          de: "Wie in «Lage», stimmhaft. Vor a, o, u und r steht g, vor e und i dagegen gh, wie in «Spaghetti»."
          it: "La g di «gatto». Come in italiano, davanti a e, i si scrive gh."
          fr: "Le g de « gare ». Devant e et i, il s'écrit gh, comme dans « spaghetti »."
      - id: f
        ipa: f
        spellings: [f, ff, v]
        examples: [far, affon, neiv]
        descriptions:
          en: "As in “fine”. A v at the end of a word sounds the same."
          de: "Wie in «fein». Auch v klingt am Wortende so, wie in «aktiv»."
          it: "Come in «fare». Suona così anche la v in fine di parola."
          fr: "Comme dans « faire ». Un v en fin de mot se prononce de même : pensez à « neuve » et « neuf »."
      - id: v
        ipa: v
        spellings: [v]
        examples: [vin, via, luvrar]
        descriptions:
          en: "As in “very”. At the end of a word it turns into f."
          de: "Wie das w in «Wein», nicht wie das v in «Vater». Am Wortende wird es zu f."
          it: "Come in «vino». In fine di parola diventa f."
          fr: "Comme dans « vin ». En fin de mot, il devient f."
      - id: s
        ipa: s
        spellings: [s, ss]
        examples: [sera, esser, dus]
        descriptions:
          en: "As in “see”. It is written s at the start and end of a word, and ss between vowels."
          de: "Stimmlos wie in «Wasser», auch am Wortanfang. Zwischen Vokalen wird ss geschrieben."
          it: "La s sorda di «sera». Tra vocali si scrive ss, ma non si allunga come una doppia italiana."
          fr: "Comme dans « soir », écrit ss entre voyelles. Le s final se prononce, même au pluriel."
      - id: z
        ipa: z
        spellings: [s]
        examples: [casa, meisa, baselgia]
        descriptions:
          en: "The z of “zoo”. It is the usual sound of a single s between vowels, as in “easy”. A few words also begin with it, such as *sur* and *sut*."
          de: "Ein stimmhaftes, summendes s wie im norddeutschen «Rose», nicht das deutsche z. So klingt einfaches s meist zwischen Vokalen. Auch einige Wörter beginnen damit, etwa *sur* und *sut*."
          it: "La s sonora di «rosa», non la z italiana. È il suono abituale della s semplice tra vocali. Si sente anche all'inizio di alcune parole, come *sur* e *sut*."
          fr: "Le z de « zéro ». Comme dans « rose », c'est le son habituel d'un s seul entre voyelles. On l'entend aussi au début de quelques mots, comme *sur* et *sut*."
      - id: h
        ipa: h
        spellings: [h]
        examples: [hotel, hobi]
        descriptions:
          en: "As in “house”, in *hosp* and in borrowed words. It is silent in *haver*, *habitar*, *historia* and the words related to them. In ch, gh and sch the h has no sound of its own."
          de: "Wie in «Haus», in *hosp* und in Lehnwörtern. In *haver*, *habitar*, *historia* und verwandten Wörtern ist es stumm. In ch, gh und sch hat das h keinen eigenen Laut."
          it: "Un soffio, come nell'inglese «house», in *hosp* e nei prestiti. In *haver*, *habitar*, *historia* e nelle parole affini la h è muta. In ch, gh e sch la h non ha un suono proprio."
          fr: "Un souffle, comme dans l'anglais « house », dans *hosp* et dans les emprunts. Il est muet dans *haver*, *habitar*, *historia* et les mots de leur famille. Dans ch, gh et sch, le h n'a pas de son propre."
      - id: m
        ipa: m
        spellings: [m, mm]
        examples: [maun, mumma, um]
        descriptions:
          en: "As in “man”. A double m sounds the same as a single one."
          de: "Wie in «Mann». Doppeltes m klingt wie einfaches."
          it: "Come in «mano». La doppia si pronuncia come una m semplice."
          fr: "Comme dans « mer ». Il se prononce toujours et ne rend pas la voyelle nasale."
      - id: "n"
        ipa: "n"
        spellings: ["n", nn]
        examples: [nus, dunna, onn]
        descriptions:
          en: "As in “no”. A double n sounds the same as a single one."
          de: "Wie in «nein». Doppeltes n klingt wie einfaches."
          it: "Come in «naso». La doppia si pronuncia come una n semplice."
          fr: "Comme dans « nous ». Il se prononce aussi en fin de mot et ne rend pas la voyelle nasale."
      - id: ng
        ipa: ŋ
        spellings: ["n"]
        examples: [aunc, lungatg, liung]
        descriptions:
          en: "The ng of “sing”. An n takes this sound before a hard c or g, as in “bank” and “finger”."
          de: "Wie ng in «singen». So klingt n vor hartem c oder g, wie in «Bank» und «Tango»."
          it: "La n di «banca» e «lungo», davanti a c e g dure."
          fr: "Le son final de « parking ». Un n se prononce ainsi devant un c ou un g dur."
      - id: l
        ipa: l
        spellings: [l, ll]
        examples: [latg, scola, alv]
        descriptions:
          en: "A clear l, as in “leaf”. Keep it light at the end of a syllable too, unlike the l of “full”."
          de: "Wie in «Licht»."
          it: "Come in «latte». La doppia si pronuncia come una l semplice."
          fr: "Comme dans « lait ». Le double l se lit comme dans « ville », non comme dans « fille »."
      - id: r
        ipa: r
        spellings: [r, rr]
        examples: [romontsch, sera, far]
        descriptions:
          en: "Many speakers in the Surselva make it at the back of the mouth, as in French; others trill it with the tip of the tongue. Either will do, but always sound it, even at the end of a word."
          de: "In der Surselva hörst du das Zäpfchen-r ebenso wie das gerollte. Beide sind richtig; sprich es aber auch am Wortende deutlich aus."
          it: "In Surselva senti spesso la erre alla francese, ma va bene anche quella italiana."
          fr: "En Surselva, on entend le r du français aussi bien que le r roulé. Prononcez-le toujours, même à la fin des infinitifs."
      - id: j
        ipa: j
        spellings: [j, i]
        examples: [jeu, jamna, tiara]
        descriptions:
          en: "The y of “yes”, never the j of “jam”. The sign also stands for an i that glides into or out of another vowel."
          de: "Wie in «ja». Das Zeichen steht auch für ein i, das neben einem anderen Vokal nur gleitet."
          it: "La i di «ieri». Si scrive j oppure, nei dittonghi, i."
          fr: "Le y de « yeux », jamais le j de « jour ». Il s'écrit j ou, dans les diphtongues, i."
      - id: w
        ipa: w
        spellings: [u]
        examples: [quater, quei, uaul]
        descriptions:
          en: "The w of “water”, written u next to another vowel. So qu sounds as in “queen”."
          de: "Ein flüchtiges u wie im englischen «water», nicht das deutsche w. So klingt u als Gleitlaut neben einem Vokal, auch in qu."
          it: "La u di «quattro» e «uomo», accanto a un'altra vocale."
          fr: "Le ou de « oui », écrit u à côté d'une autre voyelle. Le groupe qu se lit donc comme dans « équateur »."
