# Where a verb departs from the regular endings. Model-written; every form is confirmed against the
# reference before use. An omitted slot takes the regular endings on the verb's stems.
# "a/b" lists alternatives in order of preference. A verb made of one of `prefixes` and the
# infinitive, with or without a leading se-, is conjugated alike.
esser:
  present: [sun, eis, ei, essan, essas, ein]
  imperfect: [erel, eras, era, eran, eras, eran]
  conditional: [fuss, fusses, fuss, fussen, fusses, fussen]
  subjunctive: [seigi, seigies, seigi, seigien, seigies, seigien]
  participle: [stau, staus, stada, stai, stadas]
  imperative: [seigies, seigies]
  inverted: [eis]
  variant: [sundel, fuvel, fuvas, fuva, fuvan]
haver:
  stems: { stressedStem: hagi, themeVowel: ei }
  present: [hai, has, ha, havein, haveis, han]
  participle: [giu, null, null, null, null]
  imperative: [hagies, haveies]
  variant: [haiel, vein, veis, vevel, veva, vevan, vess, vesses, vessen]
ir:
  stems: { stressedStem: mond, unstressedStem: m, themeVowel: ei }
  present: [mon, vas, va, mein, meis, van]
  imperfect: [mavel, mavas, mava, mavan, mavas, mavan]
  conditional: [mass, masses, mass, massen, masses, massen]
  participle: [iu, ius, ida, i, idas]
  imperative: [va, mei]
  gerund: mond
  variant: [mondel]
far:
  prefixes: [re, satis]
  stems: { stressedStem: fetsch, unstressedStem: fagi, themeVowel: ei }
  present: [fetsch/fetschel, fas, fa, fagein, fageis, fan]
  imperfect: [fagevel, fagevas, fageva, fagevan, fagevas, fagevan]
  conditional: [fagess, fagesses, fagess, fagessen, fagesses, fagessen]
  participle: [fatg, fatgs, fatga, fatgs, fatgas]
  imperative: [fai, fagei]
  gerund: fagend
  variant: [fetschel]
dir:
  stems: { stressedStem: ditg, unstressedStem: sch, themeVowel: ei }
  present: [ditgel, dias, di, schein, scheis, dian]
  participle: [detg, detgs, detga, detgs, detgas]
  imperative: [di, schei]
dar:
  prefixes: [sur]
  stems: { stressedStem: dett, unstressedStem: d }
  present: [dun, das, dat, dein, deis, dattan]
  imperfect: [devel, devas, deva, devan, devas, devan]
  conditional: [dess, desses, dess, dessen, desses, dessen]
  imperative: [dai, dei]
  gerund: dend
  variant: [dundel]
star:
  prefixes: [sur]
  stems: { stressedStem: stett, unstressedStem: st }
  present: [stun, stas, stat, stein, steis, stattan]
  imperfect: [stevel, stevas, steva, stevan, stevas, stevan]
  conditional: [stess, stesses, stess, stessen, stesses, stessen]
  imperative: [stai, stei]
  variant: [stundel]
schar:
  prefixes: [sur]
  stems: { stressedStem: lasch }
  present: [laschel, lais, lai, schein, scheis, lain]
  imperative: [lai, schei]
  variant: [laian]
laschar:
  prefixes: [re, tra]
  stems: { stressedStem: lasch, unstressedStem: lasch }
  present: [laschel, lais, lai, laschein, lascheis, lain/laian]
  imperative: [lai, laschei]
vegnir:
  prefixes: [sur, re, pre, inter, cun, con, per, pro]
  stems: { stressedStem: vegn }
  present: [vegnel, vegns, vegn, vegnin, vegnis, vegnan]
  imperative: [neu/vegn, vegni]
tener:
  prefixes: [appar, cun, man, ob, re, sus]
  stems: { stressedStem: tegn, themeVowel: i }
  present: [tegnel, tegns/tegnas, tegn, tenin, tenis, tegnan]
  imperative: [tegn, teni]
saver:
  stems: { stressedStem: sapp, themeVowel: ei }
  present: [sai, sas, sa, savein, saveis, san]
  participle: [saviu, null, null, null, null]
  imperative: [null, null]
puder:
  stems: { stressedStem: poss, themeVowel: ei }
  present: [pos, pos, po, pudein, pudeis, pon]
  participle: [pudiu, null, null, null, null]
  imperative: [null, null]
vuler:
  stems: { stressedStem: vegli, unstressedStem: l, themeVowel: ei }
  present: [vi, vul, vul, lein, leis, vulan]
  participle: [vuliu, null, null, null, null]
  imperative: [null, null]
  gerund: vulend
  variant: [vulein, vuleis, vuleva, vulevan, vuless, vulessen]
stuer:
  stems: { stressedStem: stopp, themeVowel: ei }
  present: [stoi, stos, sto, stuein, stueis, ston]
  participle: [stuiu, null, null, null, null]
  imperative: [null, null]
duer:
  present: [duei, dueis, duei, duein, dueis, duein]
  subjunctive: [dueigi, dueigies, dueigi, dueigien, dueigies, dueigien]
  participle: [duiu, null, null, null, null]
  imperative: [null, null]
trer:
  prefixes: [at, re, ex, sub]
  stems: { stressedStem: til, unstressedStem: targi, themeVowel: ei }
  participle: [tratg, tratgs, tratga, tratgs, tratgas]
  variant: [trai, train]
crer:
  stems: { stressedStem: creigi, themeVowel: ei }
  present: [creiel, creis, crei, cartein, carteis, crein]
  imperative: [crei, cartei]
  variant: [creian]
plascher:
  prefixes: [dis, cum]
  stems: { stressedStem: plaigi, themeVowel: ei }
  present: [plaiel, plais, plai, plaschein, plascheis, plaian]
  imperative: [null, null]
scher:
  stems: { stressedStem: schaigi, unstressedStem: schisch, themeVowel: i }
  present: [schaiel, schais, schai, schischin, schischis, schain]
  imperative: [schai, schischi]
  variant: [schaian]
rir:
  prefixes: [sur]
  stems: { stressedStem: rigi, unstressedStem: ri, themeVowel: ei }
  present: [riel, ris, ri, riein, rieis, rian]
  participle: [ris, null, null, null, null]
  imperative: [ri, riei]
fugir:
  stems: { stressedStem: fuigi }
  present: [fuiel, fuis, fui, fugin, fugis, fuin]
  imperative: [fui, fugi]
prender:
  prefixes: [em, cum, inter, re, sur]
  stems: { stressedStem: prend, themeVowel: ei }
  present: [prendel, prendas, pren, prendein, prendeis, prendan]
  participle: [priu, prius, prida, pri, pridas]
  imperative: [pren, prendei]
veser:
  participle: [viu/vesiu, vesius, vesida, vesi, vesidas]
  imperative: [null, null]
plover:
  isImpersonal: true
  stems: { stressedStem: plov, unstressedStem: plu }
neiver:
  isImpersonal: true
  stems: { stressedStem: neiv, unstressedStem: nev }
perver:
  stems: { stressedStem: perves, unstressedStem: perves }
porscher:
  stems: { stressedStem: porsch, unstressedStem: pursch }
quescher:
  stems: { stressedStem: quesch, unstressedStem: cusch }
metter:
  prefixes: [ad, com, cum, dis, e, emper, per, re, sutta, tar, trans]
  participle: [mess, mess, messa, mess, messas]
better:
  participle: [bess, bess, bessa, bess, bessas]
scriver:
  prefixes: [circum, de, in, pre, sutta]
  participle: [scret, screts, scretta, screts, screttas]
rumper:
  prefixes: [inter]
  participle: [rut, ruts, rutta, ruts, ruttas]
arver:
  prefixes: [ses]
  participle: [aviert, aviarts, aviarta, aviarts, aviartas]
piarder:
  prefixes: [s]
  participle: [piars, piars, piarsa, piars, piarsas]
clauder:
  prefixes: [s]
  participle: [claus, claus, clausa, claus, clausas]
fierer:
  prefixes: [re]
  participle: [fiers, fiers, fiersa, fiers, fiersas]
arder:
  participle: [ars, ars, arsa, ars, arsas]
cuvierer:
  prefixes: [s, dis]
  participle: [cuvretg, cuvretgs, cuvretga, cuvretgs, cuvretgas]
encurir:
  participle: [encuretg, encuretgs, encuretga, encuretgs, encuretgas]
intercurir:
  participle: [intercuretg, intercuretgs, intercuretga, intercuretgs, intercuretgas]
entscheiver:
  participle: [entschiet, entschats, entschatta, entschats, entschattas]
retscheiver:
  participle: [retschiert, retscharts, retscharta, retscharts, retschartas]
volver:
  prefixes: [re, s]
  participle: [viult, viults, viulta, viults, viultas]
ensolver:
  participle: [ensiult, null, null, null, null]
moler:
  participle: [miult, miults, miulta, miults, miultas]
morder:
  participle: [miers, miers, miersa/morsa, miers, miersas/morsas]
murir:
  participle: [miert, morts, morta, morts, mortas]
