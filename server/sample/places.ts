import type { LatLon } from '@/lib/domain/geo';

export interface Place extends LatLon {
  id: string;
  name: string;
}

/** Reads `Name lat lon;` entries. Lines refer to a place by the name written here. */
function placesOf(kind: string, table: string, suffix = ''): Map<string, Place> {
  const entries = table.matchAll(/\s*([^;]+) ([\d.]+) (-[\d.]+);/g);
  return new Map(
    Array.from(entries, ([, name, lat, lon]) => {
      const id = `${kind}-${name.toLowerCase().replace(/\W+/g, '-')}`;
      return [name, { id, name: name + suffix, lat: Number(lat), lon: Number(lon) }];
    }),
  );
}

/** Positions from uk-railway-stations (ODbL). */
export const STATIONS = placesOf(
  'rail',
  `
  Aberdour 56.0546 -3.3006; Addiewell 55.8434 -3.6065; Airdrie 55.8640 -3.9830; Alloa 56.1179 -3.7883;
  Alnmouth 55.3925 -1.6369; Armadale 55.8865 -3.6930; Bathgate 55.8971 -3.6363; Berwick-upon-Tweed 55.7746 -2.0105;
  Blackridge 55.8844 -3.7503; Breich 55.8275 -3.6673; Brunstane 55.9420 -3.1009; Burntisland 56.0571 -3.2332;
  Camelon 56.0062 -3.8184; Cameron Bridge 56.1900 -3.0457; Cardenden 56.1413 -3.2617; Carlisle 54.8903 -2.9330;
  Carstairs 55.6914 -3.6694; Cowdenbeath 56.1117 -3.3433; Croy 55.9557 -4.0357; Cupar 56.3170 -3.0088;
  Curriehill 55.9006 -3.3184; Dalgety Bay 56.0423 -3.3672; Dalmeny 55.9864 -3.3816; Drem 56.0051 -2.7853;
  Dunbar 55.9982 -2.5137; Dundee 56.4567 -2.9706; Dunfermline City 56.0682 -3.4520;
  Dunfermline Queen Margaret 56.0802 -3.4218; East Linton 55.9871 -2.6628; Edinburgh Gateway 55.9410 -3.3200;
  Edinburgh Park 55.9276 -3.3078; Edinburgh Waverley 55.9519 -3.1904; Eskbank 55.8812 -3.0828;
  Falkirk Grahamston 56.0024 -3.7855; Falkirk High 55.9919 -3.7923; Fauldhouse 55.8222 -3.7190;
  Galashiels 55.6178 -2.8057; Glasgow Central 55.8583 -4.2584; Glasgow Queen Street 55.8626 -4.2511;
  Glenrothes with Thornton 56.1622 -3.1432; Gorebridge 55.8400 -3.0461; Haymarket 55.9452 -3.2194;
  Inverkeithing 56.0352 -3.3954; Kinghorn 56.0694 -3.1742; Kingsknowe 55.9189 -3.2649; Kirkcaldy 56.1120 -3.1670;
  Kirknewton 55.8889 -3.4335; Ladybank 56.2742 -3.1216; Larbert 56.0221 -3.8298; Leuchars 56.3748 -2.8939;
  Leven 56.1923 -3.0020; Linlithgow 55.9764 -3.5958; Livingston North 55.9017 -3.5434;
  Livingston South 55.8716 -3.5015; Lochgelly 56.1349 -3.3135; Lockerbie 55.1224 -3.3538;
  Longniddry 55.9762 -2.8886; Markinch 56.2004 -3.1308; Morpeth 55.1625 -1.6829; Musselburgh 55.9335 -3.0725;
  Newcastle 54.9683 -1.6160; Newcraighall 55.9330 -3.0907; Newtongrange 55.8647 -3.0689;
  North Berwick 56.0566 -2.7310; North Queensferry 56.0124 -3.3947; Perth 56.3915 -3.4384; Polmont 55.9845 -3.7145;
  Prestonpans 55.9528 -2.9755; Reston 55.8499 -2.1926; Rosyth 56.0454 -3.4263; Shawfair 55.9177 -3.0902;
  Shotts 55.8186 -3.7991; Slateford 55.9267 -3.2435; South Gyle 55.9365 -3.2994; Springfield 56.2949 -3.0529;
  Stirling 56.1197 -3.9343; Stow 55.6919 -2.8668; Tweedbank 55.6059 -2.7590; Uphall 55.9190 -3.5019;
  Wallyford 55.9405 -3.0148; West Calder 55.8538 -3.5670; Wester Hailes 55.9144 -3.2838;`,
);

/** Nearly all positions are from GeoNames (CC BY 4.0). */
const TOWN_CENTRES = placesOf(
  'bus',
  `
  Aberdour 56.0542 -3.3006; Aberlady 56.0090 -2.8600; Airth 56.0698 -3.7721; Alloa 56.1159 -3.7900;
  Alva 56.1528 -3.8051; Anstruther 56.2234 -2.7028; Armadale 55.8833 -3.7000; Auchtermuchty 56.2916 -3.2343;
  Ayton 55.8422 -2.1258; Balerno 55.8844 -3.3397; Ballingry 56.1639 -3.3284; Bathgate 55.9020 -3.6440;
  Berwick-upon-Tweed 55.7687 -2.0054; Biggar 55.6230 -3.5246; Blackburn 55.8667 -3.6333; Bo'ness 56.0167 -3.6167;
  Bonnybridge 56.0015 -3.8886; Bonnyrigg 55.8733 -3.1051; Broxburn 55.9342 -3.4713; Buckhaven 56.1715 -3.0338;
  Burntisland 56.0587 -3.2366; Cairneyhill 56.0591 -3.5352; Cardenden 56.1431 -3.2569; Chirnside 55.8021 -2.2093;
  Clackmannan 56.1074 -3.7510; Clovenfords 55.6182 -2.8769; Cockburnspath 55.9325 -2.3630;
  Cockenzie 55.9682 -2.9656; Coldingham 55.8862 -2.1574; Coldstream 55.6511 -2.2529; Colinton 55.9074 -3.2561;
  Cowdenbeath 56.1119 -3.3443; Crail 56.2604 -2.6268; Crossgates 56.0837 -3.3771; Cupar 56.3188 -3.0120;
  Currie 55.8964 -3.3085; Dalgety Bay 56.0350 -3.3505; Dalkeith 55.8932 -3.0681; Danderhall 55.9143 -3.1106;
  Denholm 55.4570 -2.6850; Denny 56.0235 -3.9081; Dollar 56.1624 -3.6713; Dunbar 56.0006 -2.5142;
  Dunfermline 56.0716 -3.4589; Duns 55.7770 -2.3457; Earlston 55.6386 -2.6749; East Calder 55.8919 -3.4637;
  East Linton 55.9874 -2.6568; East Wemyss 56.1602 -3.0642; Eddleston 55.7115 -3.2060; Elie 56.1905 -2.8200;
  Eyemouth 55.8713 -2.0901; Falkirk 56.0021 -3.7854; Falkland 56.2535 -3.2075; Fauldhouse 55.8275 -3.7074;
  Galashiels 55.6146 -2.8070; Glenrothes 56.1951 -3.1732; Gordon 55.6805 -2.5640; Gorebridge 55.8459 -3.0456;
  Grangemouth 56.0114 -3.7218; Greenlaw 55.7068 -2.4624; Guardbridge 56.3605 -2.8905; Gullane 56.0365 -2.8283;
  Haddington 55.9561 -2.7833; Hawick 55.4227 -2.7867; High Valleyfield 56.0636 -3.5991;
  Innerleithen 55.6193 -3.0630; Inverkeithing 56.0330 -3.3956; Jedburgh 55.4800 -2.5520; Kelso 55.5981 -2.4338;
  Kelty 56.1336 -3.3869; Kennoway 56.2108 -3.0492; Kincardine 56.0695 -3.7196; Kinghorn 56.0690 -3.1761;
  Kinglassie 56.1737 -3.2424; Kingsbarns 56.2990 -2.6605; Kinross 56.2047 -3.4214; Kirkcaldy 56.1168 -3.1600;
  Kirkliston 55.9536 -3.4029; Ladybank 56.2742 -3.1239; Langholm 55.1510 -2.9989; Larbert 56.0225 -3.8287;
  Lauder 55.7191 -2.7475; Laurieston 55.9956 -3.7480; Leslie 56.2000 -3.2167; Leven 56.2000 -3.0000;
  Linlithgow 55.9764 -3.6036; Livingston 55.9029 -3.5226; Loanhead 55.8794 -3.1587; Lochgelly 56.1283 -3.3096;
  Longniddry 55.9754 -2.8959; Lundin Links 56.2140 -2.9517; Markinch 56.2021 -3.1352; Mayfield 55.8717 -3.0387;
  Melrose 55.5997 -2.7277; Menstrie 56.1514 -3.8547; Methil 56.1854 -3.0216; Musselburgh 55.9417 -3.0499;
  Newburgh 56.3508 -3.2365; Newport-on-Tay 56.4391 -2.9367; Newtongrange 55.8680 -3.0670;
  Newtown St Boswells 55.5789 -2.6687; North Berwick 56.0583 -2.7229; Oakley 56.0842 -3.5631;
  Pathhead 55.8660 -2.9640; Peebles 55.6519 -3.1888; Penicuik 55.8312 -3.2261; Perth 56.3952 -3.4314;
  Pittenweem 56.2145 -2.7290; Polmont 55.9905 -3.7074; Prestonpans 55.9594 -2.9804; Queensferry 55.9909 -3.3985;
  Rosewell 55.8507 -3.1362; Roslin 55.8575 -3.1690; Rosyth 56.0369 -3.4380; Selkirk 55.5474 -2.8391;
  St Andrews 56.3387 -2.7990; St Boswells 55.5730 -2.6441; St Monans 56.2075 -2.7680; Stenhousemuir 56.0268 -3.8146;
  Stirling 56.1190 -3.9368; Stow 55.6936 -2.8641; Tayport 56.4470 -2.8797; Thornton 56.1667 -3.1500;
  Tillicoultry 56.1525 -3.7401; Tranent 55.9444 -2.9541; Tullibody 56.1336 -3.8384; Upper Largo 56.2215 -2.9300;
  Walkerburn 55.6233 -3.0147; West Calder 55.8519 -3.5698; West Linton 55.7497 -3.3561; Whitburn 55.8667 -3.6833;
  Winchburgh 55.9579 -3.4646; Windygates 56.1955 -3.0527;`,
  ' centre',
);

const LANDMARKS = placesOf(
  'bus',
  `
  Princes Street 55.9521 -3.1965; Edinburgh Bus Station 55.9555 -3.1915; South Bridge 55.9500 -3.1873;
  West End 55.9500 -3.2085; Haymarket Terrace 55.9460 -3.2190; Roseburn 55.9457 -3.2345;
  Edinburgh Zoo 55.9421 -3.2690; Corstorphine 55.9428 -3.2870; Maybury 55.9403 -3.3120; Gyle Centre 55.9385 -3.3170;
  Ingliston Park and Ride 55.9397 -3.3555; Edinburgh Airport 55.9481 -3.3640; Newbridge 55.9380 -3.4030;
  Tollcross 55.9433 -3.2037; Bruntsfield 55.9375 -3.2065; Morningside 55.9275 -3.2098; Fairmilehead 55.9020 -3.2045;
  Hillend 55.8895 -3.2020; Gorgie 55.9372 -3.2330; Slateford Road 55.9265 -3.2450; Lanark Road 55.9160 -3.2630;
  Juniper Green 55.9030 -3.2865; Craiglockhart 55.9200 -3.2390; Sighthill 55.9235 -3.2870;
  Hermiston Park and Ride 55.9175 -3.3125; Heriot-Watt University 55.9105 -3.3200; Elm Row 55.9590 -3.1830;
  Leith 55.9705 -3.1718; The Shore 55.9755 -3.1690; Ocean Terminal 55.9795 -3.1775; Newhaven 55.9790 -3.1920;
  Granton 55.9790 -3.2230; Goldenacre 55.9705 -3.2040; Canonmills 55.9625 -3.1995; Stockbridge 55.9585 -3.2095;
  Western General Hospital 55.9625 -3.2330; Muirhouse 55.9710 -3.2510; Silverknowes 55.9720 -3.2720;
  Blackhall 55.9590 -3.2570; Barnton 55.9610 -3.3060; Cramond 55.9745 -3.2990; Meadowbank 55.9560 -3.1570;
  Portobello 55.9530 -3.1145; Joppa 55.9475 -3.0950; Newington 55.9385 -3.1775; Cameron Toll 55.9275 -3.1665;
  Royal Infirmary 55.9215 -3.1365; Sheriffhall Park and Ride 55.9040 -3.0985; Liberton 55.9115 -3.1630;
  Gilmerton 55.9060 -3.1335; Straiton Park and Ride 55.8865 -3.1620; Craigmillar 55.9335 -3.1370;
  Fort Kinnaird 55.9345 -3.1050; Holyrood 55.9522 -3.1750; Marchmont 55.9375 -3.1945; Oxgangs 55.9095 -3.2210;
  Wester Hailes Plaza 55.9160 -3.2850; Lochend 55.9620 -3.1540; King's Buildings 55.9235 -3.1730;
  Murrayfield Stadium 55.9415 -3.2380; Saughton 55.9335 -3.2720; Edinburgh Park Station 55.9279 -3.3075;
  Queen Margaret University 55.9320 -3.0735; Wallyford Park and Ride 55.9415 -3.0140;
  Ferrytoll Park and Ride 56.0225 -3.4045; Halbeath Park and Ride 56.0790 -3.3940;
  Victoria Hospital 56.1250 -3.1595; Kirkcaldy Station 56.1122 -3.1662; Leuchars Station 56.3750 -2.8930;
  Dundee Bus Station 56.4630 -2.9660; Galashiels Interchange 55.6176 -2.8062; Tweedbank Station 55.6056 -2.7585;
  Borders General Hospital 55.5965 -2.7420; Berwick Station 55.7740 -2.0100; Carlisle Bus Station 54.8945 -2.9320;
  Livingston Bus Terminal 55.8845 -3.5170; St John's Hospital 55.8915 -3.5230; Armadale Cross 55.8985 -3.7000;
  Forth Valley Royal Hospital 56.0265 -3.8470; Falkirk Wheel 56.0005 -3.8410; Leven Bus Station 56.1936 -2.9985;
  Blackburn Cross 55.8740 -3.6230; Bo'ness Bus Station 56.0160 -3.6080; Glasgow Buchanan Bus Station 55.8650 -4.2510;`,
);

export const BUS_STOPS = new Map([...TOWN_CENTRES, ...LANDMARKS]);

/** Nothing calls at these. They keep a line on its road or track, and out of the sea. */
export const BENDS = placesOf(
  'bend',
  `
  Road Bridge south 55.9880 -3.4035; Road Bridge north 56.0130 -3.4045; Tay Bridge south 56.4230 -2.9790;
  Tay Bridge north 56.4520 -2.9950; Tay Road Bridge south 56.4440 -2.9330; Tay Road Bridge north 56.4590 -2.9640;
  Kincardine Bridge south 56.0600 -3.7360; Jamestown 56.0250 -3.3990; Hillend Fife 56.0430 -3.3700;
  Dalachy 56.0630 -3.2750; Pettycur 56.0670 -3.2000; Linktown 56.0950 -3.1700; Dysart 56.1380 -3.1300;
  Balgonie 56.1800 -3.1100; Craigentinny 55.9550 -3.1400; Millerhill 55.9280 -3.0880; Fisherrow 55.9420 -3.0700;
  Tynehead 55.8240 -2.9700; Heriot 55.7820 -2.9520; Fountainhall 55.7380 -2.9120; Bowland 55.6510 -2.8690;
  Middleton 55.8130 -3.0170; Leadburn 55.7860 -3.2200; Cardrona 55.6400 -3.1050; Thornielee 55.6170 -2.9400;
  Soutra 55.8130 -2.8550; Carfraemill 55.7720 -2.7860; Ancrum 55.5080 -2.5830; Ashkirk 55.4910 -2.8350;
  Teviothead 55.3400 -2.9380; Longtown 55.0090 -2.9690; Carlops 55.7900 -3.3400; Maxton 55.5630 -2.6100;
  Birgham 55.6450 -2.3320; Paxton 55.7690 -2.1100; Innerwick 55.9620 -2.4200; Grantshouse 55.8830 -2.3060;
  Burnmouth 55.8400 -2.0800; Scremerston 55.7300 -2.0000; Belford 55.5950 -1.8300; Chathill 55.5370 -1.7060;
  Dirleton 56.0470 -2.7800; Gosford 55.9900 -2.8750; Macmerry 55.9410 -2.9050; Colinsburgh 56.2200 -2.8470;
  Boarhills 56.3150 -2.7100; Dairsie 56.3470 -2.9490; St Michaels 56.3930 -2.9050; Forgan 56.4200 -2.9350;
  Abernethy 56.3330 -3.3120; Hilton 56.3600 -3.4400; Lindores 56.3350 -3.1950; Glenfarg 56.2800 -3.3980;
  Culross 56.0680 -3.6400; Causewayhead 56.1370 -3.9250; Cambus 56.1290 -3.8450; Bannockburn 56.0898 -3.9109;
  Inveravon 55.9970 -3.6700; Ratho 55.9340 -3.3890; Philpstoun 55.9770 -3.5250; Castlecary 55.9800 -3.9400;
  Bishopbriggs 55.9040 -4.2250; Coatbridge 55.8670 -4.0280; Harthill 55.8690 -3.7560; Bellshill 55.8170 -4.0250;
  Cobbinshaw 55.8000 -3.5700; Abington 55.4920 -3.6850; Beattock 55.3100 -3.4550; Gretna 55.0080 -3.0600;`,
);
