import type { Dice } from './dice.ts';

const words = (text: string): string[] => text.split(/\s+/);

const NAMES = {
  yoruba: {
    given: words(`Adébáyọ̀ Abiola Ayodele Babajide Bukola Damilola Dayo Femi Folake Gbenga Idris
      Jumoke Kayode Kemi Lanre Modupe Morenike Niyi Olamide Oluwaseun Omolara Rasheed Ronke Segun
      Simisola Taiwo Temitope Titilayo Tolani Wale Wasiu Yetunde`),
    family: words(`Adeleke Adesina Afolabi Ajayi Akande Akinola Alabi Aluko Ayeni Bakare Balogun
      Coker Daramola Fashina Ilori Jimoh Kolawole Lawal Odukoya Ogunleye Ojo Oladipo Olaniyan
      Oyewole Sanusi Shonibare Tijani`),
  },
  igbo: {
    given: words(`Adaora Amaka Chiamaka Chibuzo Chinedu Chinwe Chioma Chukwuma Ebuka Emeka Ifeanyi
      Ifeoma Ijeoma Ikenna Kelechi Nkechi Nnamdi Nneka Obinna Ogechi Onyeka Somto Tochukwu Uche`),
    family: words(`Agu Anyanwu Chukwu Dike Egwu Ekwueme Eze Ibe Igwe Kalu Madu Mbah Njoku Nnadi
      Nwachukwu Nwankwo Obiora Odo Okeke Okoro Onuoha Opara Ugwu Uzor`),
  },
  hausa: {
    given: words(`Abdullahi Abubakar Aisha Aliyu Asma'u Auwal Bashir Bilkisu Fatima Habiba Hadiza
      Halima Haruna Ibrahim Jamila Kabiru Maryam Murtala Nafisa Nasiru Rabi Safiya Umar Zainab`),
    family: words(`Adamu Ahmad Baba Dahiru Danjuma Dikko Gambo Hassan Inuwa Isah Jibril Lawan
      Maikano Mohammed Nuhu Rabiu Sada Salisu Shehu Suleiman Tanko Usman Yusuf Zubairu`),
  },
  northEast: {
    given: words(`Adama Babagana Bintu Bukar Falmata Fanna Hamman Ishaku Kaka Kaltume Ladi Modu
      Mustapha Saratu Yagana Zara`),
    family: words(`Abba Ali Ardo Buba Bulama Gana Goni Grema Jauro Kolo Kyari Mala Tukur Wakil`),
  },
  middleBelt: {
    given: words(`Aondona Asabe Bitrus Danladi Dooshima Ene Istifanus Joy Mwuese Nanret Ochanya
      Ojonugwa Ozavize Sewuese Talatu Terver`),
    family: words(`Abah Agbo Akaa Attah Audu Ayuba Choji Dung Gyang Idoko Iorkyaa Ocheni Pam Tyav`),
  },
  midWest: {
    given: words(`Adesuwa Ehis Ejiro Eloho Ese Itohan Ivie Kesiena Nosa Oghenero Onome Osagie Osaro
      Ovie Tega Uyi`),
    family: words(`Aigbe Akpobome Edokpolo Ehigie Emuobor Erhabor Idahosa Igbinosa Imafidon Mukoro
      Obaseki Okoh Osunde Umukoro`),
  },
  rivers: {
    given: words(`Barinua Belema Blessing Chinyere Ebiere Ibiso Ledum Preye Soala Tamuno Tari Timi
      Tonye Victor`),
    family: words(`Alagoa Amadi Cookey Dappa George Hart Jack Jumbo Kpea Owei Pepple Wokoma Worlu`),
  },
  crossRiver: {
    given: words(`Affiong Akan Aniekan Arit Edidiong Ekaette Emem Eno Idara Imoh Mfon Nsikak Ubong
      Uduak`),
    family: words(
      `Akpan Archibong Asuquo Bassey Edet Effiong Ekpo Essien Etim Inyang Ogar Okon Udo`,
    ),
  },
};

export type Region = keyof typeof NAMES;

/** One in six has come from another part of the country. */
export function nameIn(region: Region, dice: Dice): string {
  const { given, family } = dice.chance(1 / 6) ? dice.pick(Object.values(NAMES)) : NAMES[region];
  return `${dice.pick(given)} ${dice.pick(family)}`;
}
