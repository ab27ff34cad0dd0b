import type { OperatorKey } from './operators';

/**
 * One line to a paragraph: `name | minutes between daytime departures | first-last departure`, then its route.
 * A place in brackets is passed without calling. Every line runs both ways.
 */
export const LINES: Record<OperatorKey, string> = {
  rail: `
    Borders | 30 | 06:13-23:43
    Edinburgh Waverley, (Craigentinny), Brunstane, Newcraighall, Shawfair, Eskbank, Newtongrange, Gorebridge,
    (Tynehead), (Heriot), (Fountainhall), Stow, (Bowland), Galashiels, Tweedbank

    North Berwick | 60 | 06:08-23:08
    Edinburgh Waverley, (Craigentinny), (Brunstane), Musselburgh, Wallyford, Prestonpans, Longniddry, Drem,
    North Berwick

    Dunbar | 60 | 06:38-22:38
    Edinburgh Waverley, (Craigentinny), (Brunstane), Musselburgh, Wallyford, (Prestonpans), (Longniddry), (Drem),
    East Linton, Dunbar

    Fife Coast | 30 | 06:05-23:35
    Edinburgh Waverley, Haymarket, South Gyle, Edinburgh Gateway, Dalmeny, North Queensferry, (Jamestown),
    Inverkeithing, Dalgety Bay, Aberdour, (Dalachy), Burntisland, (Pettycur), Kinghorn, (Linktown), Kirkcaldy, (Dysart),
    (Balgonie), Cameron Bridge, Leven

    Dunfermline | 30 | 06:19-23:19
    Edinburgh Waverley, Haymarket, South Gyle, (Edinburgh Gateway), Dalmeny, (North Queensferry), (Jamestown),
    Inverkeithing, Rosyth, Dunfermline City, Dunfermline Queen Margaret, Cowdenbeath, Lochgelly, Cardenden,
    Glenrothes with Thornton

    Dundee | 60 | 06:00-23:00
    Edinburgh Waverley, Haymarket, (South Gyle), (Dalmeny), (North Queensferry), (Jamestown), Inverkeithing,
    (Dalgety Bay), (Aberdour), (Dalachy), (Pettycur), (Linktown), Kirkcaldy, (Dysart), Markinch, Ladybank, Springfield,
    Cupar, (Dairsie), Leuchars, (Tay Bridge south), (Tay Bridge north), Dundee

    Perth | 60 | 06:30-22:30
    Edinburgh Waverley, Haymarket, (South Gyle), Edinburgh Gateway, (Dalmeny), (North Queensferry), (Jamestown),
    Inverkeithing, (Dalgety Bay), (Aberdour), (Dalachy), (Pettycur), (Linktown), Kirkcaldy, (Dysart), Markinch,
    Ladybank, (Lindores), (Abernethy), (Hilton), Perth

    Glasgow Express | 30 | 06:15-23:45
    Edinburgh Waverley, Haymarket, (Edinburgh Park), (Ratho), (Winchburgh), (Philpstoun), Linlithgow, Polmont,
    Falkirk High, (Castlecary), Croy, (Bishopbriggs), Glasgow Queen Street

    Stirling | 30 | 06:03-23:33
    Edinburgh Waverley, Haymarket, Edinburgh Park, (Ratho), (Winchburgh), (Philpstoun), Linlithgow, Polmont,
    Falkirk Grahamston, Camelon, Larbert, (Bannockburn), Stirling

    Alloa | 30 | 06:06-23:06
    Glasgow Queen Street, (Bishopbriggs), Croy, (Castlecary), Larbert, (Bannockburn), Stirling, (Causewayhead),
    (Cambus), Alloa

    Bathgate | 30 | 06:10-23:10
    Edinburgh Waverley, Haymarket, Edinburgh Park, (Ratho), Uphall, Livingston North, Bathgate, Armadale, Blackridge,
    Airdrie, (Coatbridge), Glasgow Queen Street

    Shotts | 60 | 06:26-22:26
    Edinburgh Waverley, Haymarket, Slateford, Kingsknowe, Wester Hailes, Curriehill, Kirknewton, Livingston South,
    West Calder, Addiewell, Breich, Fauldhouse, Shotts, (Bellshill), Glasgow Central`,

  intercity: `
    East Coast | 60 | 06:00-21:00
    Edinburgh Waverley, (Craigentinny), (Musselburgh), (Prestonpans), (Drem), (East Linton), Dunbar, (Innerwick),
    (Grantshouse), Reston, (Burnmouth), Berwick-upon-Tweed, (Scremerston), (Belford), (Chathill), Alnmouth, Morpeth,
    Newcastle

    West Coast | 120 | 06:52-20:52
    Edinburgh Waverley, Haymarket, (Slateford), (Kirknewton), (Cobbinshaw), Carstairs, (Abington), (Beattock),
    Lockerbie, (Gretna), Carlisle`,

  tram: `
    Tram | 10 | 05:30-23:30
    Newhaven, Ocean Terminal, The Shore, Leith, Elm Row, Edinburgh Bus Station, Princes Street, West End,
    Haymarket Terrace, Murrayfield Stadium, Saughton, Edinburgh Park Station, Gyle Centre, Ingliston Park and Ride,
    Edinburgh Airport`,

  city: `
    8 | 15 | 05:50-23:20
    Granton, Goldenacre, Canonmills, Edinburgh Bus Station, South Bridge, Newington, Cameron Toll, Royal Infirmary

    16 | 12 | 05:36-23:24
    Colinton, Oxgangs, Morningside, Bruntsfield, Tollcross, West End, Princes Street, Elm Row, Leith, The Shore,
    Newhaven, Granton, Muirhouse, Silverknowes

    25 | 12 | 05:40-23:16
    Heriot-Watt University, Hermiston Park and Ride, Sighthill, Gorgie, Haymarket Terrace, West End, Princes Street,
    Elm Row, Leith, Lochend

    26 | 12 | 05:32-23:20
    Maybury, Corstorphine, Edinburgh Zoo, Roseburn, Haymarket Terrace, West End, Princes Street, Meadowbank,
    Portobello, Joppa, (Fisherrow), Musselburgh, Prestonpans, Cockenzie

    30 | 15 | 05:45-23:15
    Wester Hailes Plaza, Slateford Road, Tollcross, Princes Street, South Bridge, Newington, Craigmillar,
    Fort Kinnaird, Queen Margaret University, Musselburgh

    31 | 15 | 05:38-23:08
    Western General Hospital, Stockbridge, Princes Street, South Bridge, Newington, Cameron Toll, Gilmerton,
    Bonnyrigg, Rosewell

    33 | 15 | 05:42-23:12
    Princes Street, South Bridge, Newington, Cameron Toll, Royal Infirmary, Danderhall, Sheriffhall Park and Ride,
    Dalkeith, Mayfield, Newtongrange, Gorebridge

    36 | 20 | 06:10-22:50
    Colinton, Craiglockhart, Bruntsfield, Tollcross, South Bridge, Holyrood, Lochend, Leith, Ocean Terminal

    37 | 15 | 05:35-23:20
    Princes Street, South Bridge, Newington, Cameron Toll, Liberton, Straiton Park and Ride, Loanhead, Roslin,
    Penicuik

    41 | 20 | 06:00-23:00
    Cramond, Barnton, Blackhall, West End, Princes Street, Marchmont, King's Buildings

    43 | 20 | 05:55-23:15
    Edinburgh Bus Station, Princes Street, West End, Blackhall, Barnton, Queensferry

    44 | 12 | 05:34-23:22
    Balerno, Currie, Juniper Green, Lanark Road, Slateford Road, Haymarket Terrace, West End, Princes Street,
    Meadowbank, Portobello, Joppa, (Fisherrow), Musselburgh, Wallyford Park and Ride, Tranent`,

  airport: `
    100 | 15 | 04:00-24:45
    Princes Street, West End, Haymarket Terrace, Edinburgh Zoo, Maybury, Edinburgh Airport

    747 | 30 | 05:10-23:10
    Halbeath Park and Ride, Inverkeithing, Ferrytoll Park and Ride, (Road Bridge north), (Road Bridge south),
    Kirkliston, Newbridge, Edinburgh Airport`,

  night: `
    N26 | 60 | 24:15-28:15
    Edinburgh Airport, Maybury, Corstorphine, Roseburn, Haymarket Terrace, West End, Princes Street, Elm Row, Leith,
    Lochend, Portobello, Joppa, (Fisherrow), Musselburgh, Wallyford Park and Ride, Tranent

    N44 | 60 | 24:00-28:00
    Balerno, Currie, Juniper Green, Lanark Road, Slateford Road, Tollcross, Princes Street, South Bridge, Newington,
    Cameron Toll, Royal Infirmary, Danderhall, Dalkeith, Mayfield`,

  borders: `
    X62 | 30 | 06:10-22:40
    Edinburgh Bus Station, South Bridge, Newington, Cameron Toll, Liberton, Straiton Park and Ride, Penicuik,
    (Leadburn), Eddleston, Peebles, (Cardrona), Innerleithen, Walkerburn, (Thornielee), Clovenfords,
    Galashiels Interchange, Galashiels, Borders General Hospital, Melrose

    X95 | 60 | 06:20-21:20
    Edinburgh Bus Station, South Bridge, Newington, Cameron Toll, Royal Infirmary, Newtongrange, (Middleton), (Heriot),
    (Fountainhall), Stow, (Bowland), Galashiels Interchange, Galashiels, Selkirk, (Ashkirk), Hawick

    95 | 120 | 06:45-18:45
    Hawick, (Teviothead), Langholm, (Longtown), Carlisle Bus Station

    51 | 60 | 06:35-20:35
    Edinburgh Bus Station, South Bridge, Newington, Cameron Toll, Royal Infirmary, Dalkeith, Pathhead, (Soutra),
    (Carfraemill), Lauder, Earlston, Newtown St Boswells, St Boswells, (Ancrum), Jedburgh

    60 | 60 | 06:05-19:05
    Galashiels Interchange, Tweedbank Station, Borders General Hospital, Melrose, Earlston, Gordon, Greenlaw, Duns,
    Chirnside, (Paxton), Berwick Station, Berwick-upon-Tweed

    67 | 60 | 06:40-21:40
    Galashiels Interchange, Tweedbank Station, Borders General Hospital, Melrose, Newtown St Boswells, St Boswells,
    (Maxton), Kelso, (Birgham), Coldstream, Berwick-upon-Tweed, Berwick Station

    20 | 120 | 07:00-19:00
    Hawick, Denholm, Jedburgh, Kelso

    101 | 120 | 07:15-21:15
    Edinburgh Bus Station, Princes Street, Tollcross, Morningside, Fairmilehead, Hillend, Penicuik, (Carlops),
    West Linton, Biggar

    253 | 60 | 06:25-19:25
    Dunbar, (Innerwick), Cockburnspath, Coldingham, Eyemouth, Ayton, (Burnmouth), Berwick Station, Berwick-upon-Tweed`,

  east: `
    X5 | 30 | 06:12-23:12
    West End, Princes Street, Meadowbank, (Millerhill), Wallyford Park and Ride, Longniddry, (Gosford), Aberlady,
    Gullane, (Dirleton), North Berwick

    X7 | 30 | 05:57-23:27
    West End, Princes Street, Meadowbank, (Millerhill), Tranent, (Macmerry), Haddington, East Linton, Dunbar

    140 | 30 | 06:20-20:50
    Musselburgh, Queen Margaret University, Dalkeith, Bonnyrigg, Loanhead, Roslin, Penicuik`,

  west: `
    X18 | 30 | 05:48-23:18
    Princes Street, West End, Haymarket Terrace, Corstorphine, Maybury, Newbridge, Broxburn, Bathgate, Armadale Cross,
    Armadale, Whitburn

    X27 | 20 | 05:44-23:24
    Princes Street, West End, Haymarket Terrace, Gorgie, Sighthill, Hermiston Park and Ride, East Calder,
    Livingston Bus Terminal, St John's Hospital, Livingston, Bathgate

    72 | 30 | 06:15-22:15
    Fauldhouse, Whitburn, Blackburn Cross, Blackburn, West Calder, Livingston Bus Terminal, St John's Hospital,
    Livingston, Broxburn, Winchburgh, Kirkliston, Queensferry

    X38 | 30 | 05:53-22:53
    Princes Street, West End, Haymarket Terrace, Corstorphine, Maybury, Newbridge, Kirkliston, Winchburgh, Linlithgow,
    Polmont, Laurieston, Falkirk, Larbert, Forth Valley Royal Hospital, (Bannockburn), Stirling

    2 | 30 | 06:05-22:35
    Linlithgow, Bo'ness Bus Station, Bo'ness, (Inveravon), Grangemouth, Falkirk, Falkirk Wheel, Bonnybridge, Denny

    31 | 60 | 06:50-21:50
    Livingston Bus Terminal, St John's Hospital, Bathgate, Linlithgow

    15 | 60 | 06:30-21:30
    Falkirk, Larbert, Stenhousemuir, Airth, (Kincardine Bridge south), Kincardine, Clackmannan, Alloa

    52 | 30 | 06:10-22:40
    Stirling, (Causewayhead), Tullibody, Alloa, Tillicoultry, Dollar

    54 | 60 | 06:45-21:45
    Stirling, (Causewayhead), Menstrie, Alva, Tillicoultry`,

  fife: `
    X55 | 30 | 06:00-23:30
    Edinburgh Bus Station, West End, Blackhall, Barnton, (Road Bridge south), (Road Bridge north),
    Ferrytoll Park and Ride, Rosyth, Dunfermline

    X59 | 60 | 06:25-22:25
    Edinburgh Bus Station, West End, Blackhall, Barnton, (Road Bridge south), (Road Bridge north),
    Ferrytoll Park and Ride, Halbeath Park and Ride, Glenrothes, Cupar, (Dairsie), Guardbridge, St Andrews

    X60 | 60 | 06:50-21:50
    Edinburgh Bus Station, West End, Blackhall, Barnton, (Road Bridge south), (Road Bridge north),
    Ferrytoll Park and Ride, Halbeath Park and Ride, Kirkcaldy Station, Kirkcaldy, (Dysart), East Wemyss,
    Leven Bus Station, Leven, Lundin Links, Upper Largo, (Colinsburgh), Pittenweem, Anstruther, St Andrews

    7 | 30 | 05:50-22:50
    Dunfermline, Rosyth, Inverkeithing, (Hillend Fife), Dalgety Bay, Aberdour, (Dalachy), Burntisland, (Pettycur),
    Kinghorn, (Linktown), Kirkcaldy Station, Kirkcaldy, (Dysart), East Wemyss, Buckhaven, Methil,
    Leven Bus Station, Leven

    8A | 60 | 06:20-21:20
    Dunfermline, Cairneyhill, Oakley, High Valleyfield, (Culross), Kincardine, Clackmannan, Alloa

    19 | 20 | 05:45-23:05
    Rosyth, Dunfermline, Halbeath Park and Ride, Crossgates, Cowdenbeath, Lochgelly, Ballingry

    34 | 60 | 06:35-21:35
    Dunfermline, Kelty, Cowdenbeath, Lochgelly, Cardenden, Kinglassie, Leslie, Glenrothes

    39 | 20 | 05:55-23:15
    Kirkcaldy Station, Kirkcaldy, Victoria Hospital, Thornton, Glenrothes, Markinch, Windygates, Kennoway, Leven,
    Leven Bus Station

    66 | 60 | 06:40-19:40
    Glenrothes, Falkland, Ladybank, Auchtermuchty, Newburgh, (Abernethy), (Hilton), Perth

    95 | 60 | 06:15-22:15
    Leven Bus Station, Leven, Lundin Links, Upper Largo, (Colinsburgh), Elie, St Monans, Pittenweem, Anstruther, Crail,
    Kingsbarns, (Boarhills), St Andrews

    99 | 15 | 05:50-23:50
    St Andrews, Guardbridge, Leuchars Station, (St Michaels), (Forgan), (Tay Road Bridge south),
    (Tay Road Bridge north), Dundee Bus Station

    42 | 60 | 06:30-22:30
    Cupar, (Dairsie), Guardbridge, Leuchars Station, (St Michaels), Tayport, (Forgan), Newport-on-Tay,
    (Tay Road Bridge south), (Tay Road Bridge north), Dundee Bus Station`,

  coach: `
    900 | 30 | 05:30-24:00
    Edinburgh Bus Station, West End, Haymarket Terrace, Corstorphine, Maybury, (Newbridge), (Livingston), (Harthill),
    (Coatbridge), Glasgow Buchanan Bus Station

    M90 | 60 | 06:15-23:15
    Edinburgh Bus Station, West End, Barnton, (Road Bridge south), (Road Bridge north), Ferrytoll Park and Ride,
    Halbeath Park and Ride, (Kelty), Kinross, (Glenfarg), Perth`,
};
