<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0">
  <channel>
    <title>Sample blog</title>
    <link>https://blog.example/</link>
    <description>Sample posts for the development build, in the form that WordPress sends.</description>
    <item>
      <title>Remoting over SSH in four steps</title>
      <link>https://blog.example/remoting-over-ssh</link>
      <guid isPermaLink="false">blog-6</guid>
      <pubDate>Fri, 08 Jan 2027 16:30:00 +0000</pubDate>
      <description><![CDATA[<p>Install OpenSSH, add the <code>powershell</code> subsystem, restart <code>sshd</code> and connect. The same steps work on Windows and on Linux [&#8230;]</p>
<p>The post <a href="https://blog.example/remoting-over-ssh">Remoting over SSH in four steps</a> appeared first on <a href="https://blog.example/">Sample blog</a>.</p>]]></description>
    </item>
    <item>
      <title>Don&#8217;t grow an array in a loop</title>
      <link>https://blog.example/arrays</link>
      <guid isPermaLink="false">blog-5</guid>
      <pubDate>Mon, 04 Jan 2027 09:00:00 +0000</pubDate>
      <description><![CDATA[<p>An array has a fixed size, so <code>+=</code> copies it. Assign the output of the loop instead, or use a <code>List&lt;string&gt;</code>.</p>]]></description>
    </item>
    <item>
      <title>Filter event logs on the server</title>
      <link>https://blog.example/event-logs</link>
      <guid isPermaLink="false">blog-4</guid>
      <pubDate>Thu, 17 Dec 2026 14:10:00 +0000</pubDate>
      <description><![CDATA[<p><code>Get-WinEvent -FilterHashtable</code> reads only the events that you ask for. Piping the whole log to <code>Where-Object</code> reads them all.</p>]]></description>
    </item>
    <item>
      <title>Give every script a -WhatIf switch</title>
      <link>https://blog.example/what-if</link>
      <guid isPermaLink="false">blog-3</guid>
      <pubDate>Tue, 01 Dec 2026 11:45:00 +0000</pubDate>
      <description><![CDATA[<p>One attribute and one <code>if</code> statement let the person on call see what a script would change before it does.</p>]]></description>
    </item>
    <item>
      <title>Why Windows PowerShell 5.1 needs a byte order mark</title>
      <link>https://blog.example/byte-order-mark</link>
      <guid isPermaLink="false">blog-2</guid>
      <pubDate>Wed, 18 Nov 2026 08:20:00 +0000</pubDate>
      <description><![CDATA[<p>Without one it reads a script in the system&#8217;s code page, and &#8220;Größe&#8221; comes out wrong.</p>]]></description>
    </item>
    <item>
      <title>Splatting for long commands</title>
      <link>https://blog.example/splatting</link>
      <guid isPermaLink="false">blog-1</guid>
      <pubDate>Mon, 02 Nov 2026 17:05:00 +0000</pubDate>
      <description><![CDATA[<p>Put the parameters in a hashtable and pass it with <code>@</code>. No line needs a backtick.</p>]]></description>
    </item>
  </channel>
</rss>
