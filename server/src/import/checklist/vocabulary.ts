// The words by which a checklist's columns are known: English first, then
// Spanish, Portuguese, French, Italian, German and a few more. A sheet in any
// other language is read by its shape alone.

import { mentions, oneOf, wordCount } from "./words";

export type Role =
  | "number"
  | "guidance"
  | "remark"
  | "answer"
  | "item"
  | "section"
  | "description"
  | "period";

const MAX_HEADING_WORDS = 6;

/** In order: a heading has the first role that fits it. */
const ROLES: [Role, (heading: string) => boolean][] = [
  [
    "number",
    (heading) =>
      isNumberHeading(
        heading.replace(
          /^(item|question|check|control|task|step|requirement|s|si|sl|sr|q)[\s._/]*(?=#|n|id|ref)/i,
          "",
        ),
      ),
  ],
  [
    "guidance",
    mentions(
      "guidance,guideline,guide,hint,help,instruction,tip,how to,look for,acceptance,expected,method,explanation",
      "further information,additional information,more information,reference,regulation,clause,if failed,frequency,control measure,existing control",
      "guia,ayuda,referencia,orientacao,aide,consigne,riferimento,hinweis,erlauterung",
    ),
  ],
  [
    "remark",
    mentions(
      "comment,note,remark,observation,finding,evidence,corrective,action required,action taken,action needed,recommendation",
      "responsible,responsibility,owner,assigned,who,whom,when,by,due,date,priority,initial,signature,sign,photo,weight",
      "comentario,observacion,fecha,responsable,responsavel,observacao,observacoes,commentaire,remarque,osservazioni",
      "bemerkung,bemerkungen,kommentar,maßnahme,maßnahmen,datum,opmerkingen,keterangan,uwagi,примечание,备注,備考",
    ),
  ],
  [
    "answer",
    mentions(
      "answer,response,result,outcome,status,rating,score,assessment,checked,done,complete,completed,compliant,tick,reading,value",
      "y n,yes no,pass fail,respuesta,resultado,estado,resposta,reponse,resultat,esito,risposta,antwort,ergebnis,hasil,结果",
    ),
  ],
  [
    "item",
    mentions(
      "item,question,check,checklist,checkpoint,point,task,subject,requirement,control,label,activity,step,statement,information,title",
      "pregunta,aspecto,elemento,punto,requisito,actividad,tarea,pergunta,itens,controle,tache,verification,domanda,verifica,controllo,voce",
      "frage,prufpunkt,prufpunkte,aufgabe,vraag,controlepunt,pertanyaan,pytanie,вопрос,检查项目,检查内容,項目,点検項目",
    ),
  ],
  [
    "section",
    mentions(
      "section,category,categories,area,phase,group,topic,theme,system,stage,domain,zone,heading,chapter",
      "seccion,categoria,grupo,tema,secao,categorie,rubrique,sezione,bereich,kategorie,abschnitt,kategori,раздел,类别",
    ),
  ],
  [
    "description",
    mentions(
      "description,detail,criteria,criterion,standard,text,action,hazard,component,parameter,particular,procedure,inspection",
      "descripcion,criterio,descricao,critere,descrizione,beschreibung,kriterium,omschrijving,uraian,opis",
    ),
  ],
];

const isNumberHeading = oneOf(
  "#,no,n,nr,num,number,id,ref,ref no,code,key,sn,numero,pos,lfd nr,lp,序号,番号",
);

const isCalendarWord = oneOf(
  "mon,tue,tues,wed,thu,thur,thurs,fri,sat,sun,monday,tuesday,wednesday,thursday,friday,saturday,sunday",
  "jan,feb,mar,apr,may,jun,jul,aug,sep,sept,oct,nov,dec,am,pm,t,w,th,tu,we,mo,di,mi,do,fr,sa,su,so",
  "january,february,march,april,june,july,august,september,october,november,december",
  "lun,mie,mer,jue,jeu,gio,vie,ven,sab,sam,dom,dim,seg,ter,qua,qui,sex",
  "lunes,martes,miercoles,jueves,viernes,sabado,domingo,lundi,mardi,mercredi,jeudi,vendredi,samedi,dimanche",
  "montag,dienstag,mittwoch,donnerstag,freitag,samstag,sonntag",
);

export function isPeriod(heading: string): boolean {
  return (
    isCalendarWord(heading) ||
    /^((day|week|wk|shift|month|q) ?\d+|\d{4}-\d\d-\d\d)$/i.test(heading)
  );
}

/** What a column is for, going by its heading. */
export function roleOf(heading: string): Role | undefined {
  const name = heading.replace(/\s*\([^()]*\)/g, "") || heading;
  if (isPeriod(name)) return "period";
  // In “Items to be checked”, the verb says nothing about answers.
  const noun = name.replace(
    /\bto be (checked|inspected|completed|done|verified)\b/i,
    "check",
  );
  if (wordCount(noun) > MAX_HEADING_WORDS) return undefined;
  return ROLES.find(([, fits]) => fits(noun))?.[0];
}

/** Heads a column that says which extinguisher, kit or vehicle a row of a grid is about. */
export const identifies = mentions(
  "id,#,no,number,tag,serial,asset,unit,location,room,floor,building,type,make,model,size,capacity,name,date",
  "ubicacion,tipo,codigo,numero,local,localizacao,emplacement,ubicazione,matricola,standort,typ,nr,fecha,datum",
);

export const asksForDate = mentions(
  "date,due,expiry,week commencing,week ending,week of,fecha,datum,tanggal",
);
export const asksForSignature = mentions(
  "signature,signed,sign,firma,assinatura,unterschrift,handtekening",
);

/** Is in the label of a blank above or below the table, such as “Inspected by”. */
export const asksForDetail = mentions(
  "name,by,time,site,location,address,project,department,company,contractor,client,shift,weather,number,no,id,type",
  "inspector,auditor,assessor,operator,driver,supervisor,manager,reviewer,vehicle,model,comment,remark",
  "nombre,lugar,obra,empresa,observacion,nome,local,nom,lieu,luogo,ort,prufer,bemerkungen",
);

export const isTotal = oneOf(
  "total,totals,subtotal,sub total,grand total,section total,total score,total points,total possible,total yes,total no",
  "score,section score,overall score,final score,percentage,percent,totale,puntaje total,summe,gesamt",
);

export const isSideSheet = mentions(
  "readme,read me,instruction,guidance,help,cover,about,revision,changelog,history,licence,license",
  "summary,dashboard,lookup,dropdown,lists,legend,key,action plan,instrucciones,anleitung",
);

/** Heads a column of an address book, a price list or other records. */
export const describesRecord = oneOf(
  "email,e mail,email address,phone,phone number,surname,first name,last name,age,gender,salary",
  "city,country,postcode,latitude,price,unit price,debit,revenue,sales,sku,invoice,customer",
);

export const listsOptions = oneOf(
  "options,choices,answer options,response options,possible answers",
);
export const namesType = mentions("type,format");

/** Heads a column of kinds of answer, such as “number”, and not of kinds of equipment. */
export const namesAnswerType = oneOf(
  "type,response type,answer type,field type,input type,question type",
);

export const asksForComments = oneOf(
  "comments,remarks,observations,additional comments",
);
