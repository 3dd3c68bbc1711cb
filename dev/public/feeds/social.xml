<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0">
  <channel>
    <title>@social.example - Sample community</title>
    <link>https://social.example/</link>
    <description>Sample posts for the development build, in the form that Bluesky sends.</description>
    <item>
      <link>https://social.example/post/4</link>
      <description>Today&#39;s one-liner finds the services that should be running and are not:&#xA;&#xA;Get-Service | Where-Object { $_.StartType -eq &#39;Automatic&#39; -and $_.Status -ne &#39;Running&#39; }</description>
      <pubDate>10 Jan 2027 18:12 +0000</pubDate>
      <guid isPermaLink="false">at://did:example:sample/app.bsky.feed.post/4</guid>
    </item>
    <item>
      <link>https://social.example/post/3</link>
      <description>Test-Connection -TcpPort 22 checks a port on every platform. #PowerShell</description>
      <pubDate>07 Jan 2027 12:40 +0000</pubDate>
      <guid isPermaLink="false">at://did:example:sample/app.bsky.feed.post/3</guid>
    </item>
    <item>
      <link>https://social.example/post/2</link>
      <description>A Dictionary&lt;string, int&gt; is case-sensitive by default. A hashtable literal is not.</description>
      <pubDate>29 Dec 2026 09:03 +0000</pubDate>
      <guid isPermaLink="false">at://did:example:sample/app.bsky.feed.post/2</guid>
    </item>
    <item>
      <link>https://social.example/post/1</link>
      <description>Put $null on the left of -eq. With an array on the left, the operator filters instead of comparing.</description>
      <pubDate>21 Dec 2026 15:55 +0000</pubDate>
      <guid isPermaLink="false">at://did:example:sample/app.bsky.feed.post/1</guid>
    </item>
  </channel>
</rss>
