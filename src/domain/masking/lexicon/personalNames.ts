import { createWordSet } from './wordSet';

/** Frequent given names in the United States that have no other meaning. */
export const GIVEN_NAMES = createWordSet(`
  aaliyah aaron abby abdul abdullah abigail abraham ada adam addison adele
  adrian adriana agnes ahmad ahmed aidan aiden aisha al alan albert alberto
  alejandra alejandro alex alexa alexander alexandra alexis alfred alfredo ali
  alice alicia alison allen allison alma alvin alyssa amanda amber amelia amina
  amir amit amy ana andre andrea andres andrew andy angela angelica angie anil
  anita ann anna anne annette annie anthony antonio anya ariana arjun arlene
  armando arnold arthur arturo ashley aubrey audrey austin ava avery barbara
  barry beatrice becky bella ben benjamin bernard bernice bert bertha bessie
  beth bethany betsy betty beverly bianca billy blake blanca bob bobby bonnie
  brad bradley brandi brandon brenda brendan brent brett brian brianna bridget
  brittany brooke bruce bryan caitlin caleb calvin cameron camila candace carl
  carla carlos carmen carol caroline carolyn carrie carter casey cassandra
  catherine cathy cecil cecilia cesar chad charlene charles charlie charlotte
  chelsea chen cheryl chester chloe chris christian christina christine
  christopher christy chuck cindy claire clara clarence claude claudia clifford
  clyde cody colin colleen connie connor constance corey courtney craig cristina
  curtis cynthia daisy dale damon dan dana daniel daniela danielle danny darius
  darla darlene darnell darrell darren darryl dave david dean deanna deb debbie
  deborah debra deepak delores denise dennis derek derrick deshawn desiree
  destiny devin diana diane diego dmitri dolores dominic donald donna dora
  doreen doris dorothy doug douglas duane dustin dwayne dylan earl ebony eddie
  edgar edith edna eduardo edward edwin eileen elaine eleanor elena eli elijah
  elizabeth ella ellen elmer elsie emily emma enrique eric erica erik erika erin
  ernest esperanza esther ethan ethel eugene eva evan evelyn fatima felicia
  felix fernando florence floyd fran frances francis francisco fred frederick
  gabriel gabriela gail gary gavin gene george gerald geraldine gertrude gilbert
  gina gladys glen glenda glenn gloria gordon greg gregory guadalupe gus gwen
  hailey hank hannah harold harriet harry harvey hassan hazel heather hector
  heidi helen henry herb herbert herman hiroshi holly howard hugh hussein ian
  ibrahim ida igor imani ingrid irene irma isaac isabel isabella isaiah ivan
  jack jackie jackson jacob jacqueline jade jaime jake jamal james jamie jane
  janet janice jared jasmine jason javier jay jayden jean jeanette jeanne jeff
  jeffrey jen jenna jennifer jenny jeremy jerome jerry jess jesse jessica jesus
  jill jim jimmy jo joan joann joanna joanne jodi joe joel joey john johnny jon
  jonathan jordan jorge jose joseph josephine josh joshua josé joyce juan
  juanita judith judy julia julian julie julio justin kaitlyn kara karen karl
  kate katherine kathleen kathryn kathy katie katrina kay kayla keisha keith
  kelly kelsey ken kendra kenji kenneth kenny kevin kim kimberly kirk krista
  kristen kristin kristina kurt kyle lakisha lamar larry latoya laura lauren
  laurie lawrence layla leah lee lena leo leon leonard leroy leslie lester
  leticia lewis liam lillian lily linda lindsay lindsey linh lisa liz lloyd
  logan lois lonnie lorena loretta lori lorraine lou louis louise lucia lucille
  lucy luis luke luz lydia lynn mabel madeline madison mae maggie malik mandy
  manuel marc marcia marco marcos marcus margaret margarita marge margie maria
  marian marie marilyn mario marion marisol marissa marjorie marlene marsha
  martha martin marty marvin mary maría mason mateo matt matthew maureen maurice
  maxine maya megan mei melanie melinda melissa melvin meredith mia michael
  micheal michele michelle miguel mike mildred milton mindy minh miranda miriam
  mitchell mohamed mohammad mohammed molly monica monique muhammad myra myrtle
  nadia nancy naomi natalie natasha nate nathan nathaniel neil nellie nelson
  nicholas nick nicole nina noah nora norma norman olga oliver olivia omar opal
  oscar otis owen pablo paige pam pamela patricia patrick patsy patty paul paula
  pauline pedro peggy penny pete peter phil philip phillip phyllis priscilla
  priya rachel rafael rahul raj ralph ramon ramona randall randy raquel raul
  ravi raymond rebecca regina reginald renee rhonda ricardo richard rick ricky
  riley rita robert roberta roberto robin rodney roger roland ron ronald ronnie
  rosa rosemary ross roxanne roy ruben ruby russell ruth ryan sabrina sally
  salvador sam samantha samir samuel sandra sandy sanjay santiago sara sarah
  scott sean sebastian sergio seth shane shannon sharon shawn sheila shelby
  shelly sherry shirley sidney sofia sonia sonya sophia sophie spencer stacey
  stacy stan stanley stella stephanie stephen steve steven stuart susan susie
  suzanne svetlana sydney sylvia tabitha tamara tammy tanya tara tasha taylor
  ted teresa terrance terrell terri terry thelma theo theodore theresa thomas
  tiffany tim timmy timothy tina toby todd tom tommy toni tony tonya tracy
  travis trevor tricia troy tyler tyrone valerie vanessa velma vera verna vernon
  veronica vicki vickie victor victoria vincent viola violet virgil virginia
  vivian vladimir wallace walt walter wanda warren wayne wei wendy wesley
  whitney wilbur william willie wilma wyatt xavier yesenia yolanda yuki yusuf
  yvonne zach zachary zoe
`);

/** Given names that are also words, as in `frank blood` and `wife will drive`. */
export const AMBIGUOUS_GIVEN_NAMES = createWordSet(`
  angel april art august autumn barb bill buck bud chase cliff crystal dawn don
  drew ed faith frank ginger grace grant guy hope hunter iris jan joy june lance
  lucas mark max may miles pat pearl ray rich rob rod rose sue summer wade will
`);

export const SURNAMES = createWordSet(`
  adams allen alvarez anderson bailey baker banks bell bennett black brooks
  brown butler campbell carter castillo chavez clark collins cook cooper cox
  cruz davis diaz doe edwards evans fields fisher fleming flores ford foster fox
  garcia gomez gonzales gonzalez gray green gutierrez hall harris hayes
  hernandez hill hughes jenkins jimenez johnson jones khan king long lopez
  manning martinez mendoza miller moore morales morgan morris murphy myers ng
  nguyen ortiz park parker patel perez perry peterson phillips powell powers
  price ramirez ramos reed reyes richardson rivera roberts robinson rodriguez
  rogers ruiz sanchez sanders singh smith stewart stone sullivan thompson torres
  tran turner walker wang ward waters watson weeks wells west white williams
  wilson wong wood wright young
`);
